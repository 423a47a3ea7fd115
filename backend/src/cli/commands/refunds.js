import { SENT_STATES, parseAmount } from '@beneficiary/rules';
import { InvalidArgumentError, Option } from 'commander';
import { operatorAction, parseCount, parseId } from '../operatorCommand.js';
import { printOutcome, printRefund, printRefundList } from './refundViews.js';
import { saveDocuments } from './saveDocuments.js';

function parseEuros(text) {
  const { cents, error } = parseAmount(text);
  if (error)
    throw new InvalidArgumentError(`${error.replaceAll('_', ' ')}. Write euros like 12.50 or 12,50.`);
  return cents;
}

/** Makes `command` take a request to the state `to`, with the fields that `decisionOf` finds in the options. */
function transitionAction(command, to, decisionOf = () => ({})) {
  operatorAction(command.argument('<id>', "the request's id", parseId), {
    run: (client, id, options) =>
      client.post(`/refunds/${id}/transitions`, { to, message: options.message, ...decisionOf(options) }),
    print: printOutcome,
  });
}

function addQueryCommands(refunds) {
  operatorAction(
    refunds
      .command('list')
      .description('list requests, oldest first; with --state approved, what is to be paid and where')
      .addOption(new Option('--state <state>', 'only this state').choices(SENT_STATES))
      .option('--limit <count>', 'stop after this many (default: all)', parseCount),
    {
      run: (client, { state, limit }) => client.listAll('/refunds', { state }, limit),
      print: printRefundList,
    },
  );

  operatorAction(
    refunds
      .command('show')
      .description('show a request with its estimate, the limits left and similar requests')
      .argument('<id>', "the request's id", parseId)
      .option('--save <dir>', 'write its files to this folder'),
    {
      async run(client, id, { save }) {
        const refund = await client.get(`/refunds/${id}`);
        return save ? { ...refund, documents: await saveDocuments(client, refund, save) } : refund;
      },
      print: printRefund,
    },
  );
}

export function addRefundCommands(program) {
  const refunds = program.command('refunds').description("the back office's side of refund requests");
  addQueryCommands(refunds);

  transitionAction(
    refunds.command('review').description('start reviewing a submitted request'),
    'under_review',
  );
  transitionAction(
    refunds
      .command('ask')
      .description('ask the holder for more documents')
      .requiredOption('--message <text>', 'what is missing'),
    'awaiting_documents',
  );
  transitionAction(
    refunds
      .command('approve')
      .description('approve a request under review')
      .option('--amount <euros>', 'the refund (default: the most that tariff and limits allow)', parseEuros)
      .option('--quantity <acts>', 'the number of acts on the invoice (default: 1)', parseCount)
      .option('--message <text>', 'a note for the holder'),
    'approved',
    ({ amount, quantity }) => ({ amountRefundedCents: amount, quantity }),
  );
  transitionAction(
    refunds
      .command('reject')
      .description('reject a request under review')
      .requiredOption('--reason <text>', 'why, for the holder')
      .option('--resendable', 'let the same invoice be sent again'),
    'rejected',
    ({ reason, resendable }) => ({ rejectionReason: reason, resendable }),
  );
  transitionAction(refunds.command('pay').description('record that an approved refund was paid'), 'paid');
}
