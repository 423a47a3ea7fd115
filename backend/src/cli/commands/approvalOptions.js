// The options with which `approve` and `correct` say what to pay.
import { FLAGS, MAX_QUANTITY, parseAmount, parseQuantity } from '@beneficiary/rules';
import { InvalidArgumentError, Option } from 'commander';
import { collecting, parseCount } from '../operatorCommand.js';

const LINE_EXAMPLE = '"3 x DEN-SC 60.00" or "3 x DEN-SC 60.00 refund 30.00"';
const LINE = /^(\d+) ?[x×] (\S+) (.+?)(?: refund (.+))?$/i;

function parseEuros(text) {
  const { cents, error } = parseAmount(text);
  if (error)
    throw new InvalidArgumentError(
      `${text}: ${error.replaceAll('_', ' ')}. Write euros like 12.50 or 12,50.`,
    );
  return cents;
}

export function parseLine(text) {
  const [, acts, careTypeCode, paid, refund] = LINE.exec(text.trim().replace(/\s+/g, ' ')) ?? [];
  if (!acts) {
    throw new InvalidArgumentError(
      `Give the acts, the care type and what was paid for them all: ${LINE_EXAMPLE}.`,
    );
  }
  const { quantity, error } = parseQuantity(acts);
  if (error) throw new InvalidArgumentError(`A line has 1 to ${MAX_QUANTITY} acts.`);
  return {
    careTypeCode,
    quantity,
    claimedCents: parseEuros(paid),
    refundedCents: refund && parseEuros(refund),
  };
}

export const APPROVAL_OPTION_NAMES = ['line', 'quantity', 'amount', 'checked'];

export const addApprovalOptions = (command) =>
  command
    .addOption(
      new Option('--line <line>', `restate every line from the invoice, one --line each: ${LINE_EXAMPLE}`)
        .argParser(collecting(parseLine))
        .conflicts(['quantity', 'amount']),
    )
    .option('--quantity <acts>', 'the acts, for a request of one line (default: as it stands)', parseCount)
    .option(
      '--amount <euros>',
      'the refund, for a request of one line (default: the most allowed)',
      parseEuros,
    )
    .addOption(new Option('--checked <flags...>', 'the flags that you have looked into').choices(FLAGS));

export const approvalOf = ({ line, quantity, amount, checked }) => ({
  lineItems: line,
  quantity,
  amountRefundedCents: amount,
  checked,
});
