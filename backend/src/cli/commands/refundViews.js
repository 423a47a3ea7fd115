import { formatEuros, formatPlainAmount, sumOf } from '@beneficiary/rules';
import { printLine, printTable } from '../output.js';

export const plain = (cents) => (cents === null ? null : formatPlainAmount(cents));

export const describeLine = ({ quantity, careTypeCode }) => `${quantity} x ${careTypeCode}`;

export const REQUEST_COLUMNS = {
  Reference: ({ reference }) => reference,
  Sent: ({ createdAt }) => createdAt.slice(0, 10),
  State: ({ state }) => state,
  Member: ({ beneficiaryName }) => beneficiaryName,
  Care: ({ lineItems: [first, ...others] }) =>
    describeLine(first) + (others.length > 0 ? ` +${others.length}` : ''),
  'Care date': ({ careDate }) => careDate,
  Invoice: ({ invoiceNumber }) => invoiceNumber,
  Claimed: ({ amountClaimedCents }) => plain(amountClaimedCents),
  Refund: ({ amountRefundedCents }) => plain(amountRefundedCents),
};

const Flags = ({ flags, filesRead }) => [...flags, ...(filesRead ? [] : ['files not read yet'])].join(', ');

export function printRefundList(refunds, { state }) {
  if (state !== 'approved') return printTable(refunds, { ...REQUEST_COLUMNS, Flags }, 'No requests.');
  const { Reference, Sent, Member, Refund } = REQUEST_COLUMNS;
  const payment = { Run: ({ paymentRunId }) => paymentRunId, IBAN: ({ iban }) => iban };
  printTable(refunds, { Reference, Sent, Member, ...payment, Refund, Flags }, 'No requests.');
  const inRunsCents = sumOf(
    refunds.filter(({ paymentRunId }) => paymentRunId),
    'amountRefundedCents',
  );
  if (inRunsCents > 0) printLine(`In payment runs already: ${formatEuros(inRunsCents)}`);
  printLine(`To pay: ${formatEuros(sumOf(refunds, 'amountRefundedCents') - inRunsCents)}`);
}

export const describeAccount = ({ iban, payeeName }) => iban && iban + (payeeName ? ` (${payeeName})` : '');

export function printOutcome(refund) {
  const { reference, state, amountRefundedCents, resendable, timeline } = refund;
  const { event } = timeline.at(-1);
  let detail = resendable ? ', and may be sent again' : '';
  if (amountRefundedCents !== null)
    detail = `: ${formatEuros(amountRefundedCents)} to ${describeAccount(refund)}`;
  else if (event?.startsWith('account_')) detail = `; its account is ${describeAccount(refund)}`;
  printLine(`${reference} is ${event ? 'still' : 'now'} ${state}${detail}`);
}
