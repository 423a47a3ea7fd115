import { SENT_STATES } from '@beneficiary/rules';
import { Option } from 'commander';
import { operatorAction, parseCount, parseRefundId } from '../operatorCommand.js';
import { printLine } from '../output.js';
import { APPROVAL_OPTION_NAMES, addApprovalOptions, approvalOf } from './approvalOptions.js';
import { explainFailure } from './refundAdvice.js';
import { printRefund } from './refundDetail.js';
import { printOutcome, printRefundList } from './refundViews.js';
import { saveDocuments } from './saveDocuments.js';

const REQUEST_ARGUMENT = ['<request>', 'its reference or its id', parseRefundId];
const SAVE_OPTION = ['--save <dir>', 'write its files to this folder'];

/** Makes `command` post the message, and the fields that `fieldsOf` finds in the options, to a request's `route`. */
function stepAction(command, route, fieldsOf = () => ({})) {
  operatorAction(command.argument(...REQUEST_ARGUMENT), {
    run: (client, id, options) =>
      client
        .post(`/refunds/${id}/${route}`, { message: options.message, ...fieldsOf(options) })
        .catch((error) => explainFailure(client, id, error)),
    print: printOutcome,
  });
}

const transitionAction = (command, to, fieldsOf) =>
  stepAction(command, 'transitions', (options) => ({ to, ...fieldsOf?.(options) }));

async function withSavedFiles(client, refund, dir) {
  if (!dir) return refund;
  const documents = await saveDocuments(client, refund, dir).catch(({ message }) => {
    const { reference, state } = refund;
    throw new Error(
      `${message}\n${reference} is ${state}. Get its files with \`refunds show ${reference} --save DIR\`.`,
    );
  });
  return { ...refund, documents };
}

async function takeNext(client, { save }) {
  try {
    return await withSavedFiles(client, await client.post('/refunds/next'), save);
  } catch (error) {
    if (error.problem?.code === 'queue_empty') return null;
    throw error;
  }
}

function addQueryCommands(refunds) {
  operatorAction(
    refunds
      .command('list')
      .description('list requests, oldest first; with --state approved, what is to be paid and where')
      .addOption(new Option('--state <state>', 'only this state').choices(SENT_STATES))
      .option('--find <text>', "a reference, an invoice number, or a member's name, number or tax number")
      .option('--limit <count>', 'stop after this many (default: all)', parseCount),
    {
      run: (client, { state, find, limit }) => client.listAll('/refunds', { state, q: find }, limit),
      print: printRefundList,
    },
  );

  operatorAction(
    refunds
      .command('next')
      .description('take the oldest Submitted request into review, and show it')
      .option(...SAVE_OPTION),
    {
      run: takeNext,
      print: (refund) => (refund ? printRefund(refund) : printLine('No request is waiting for review.')),
    },
  );

  operatorAction(
    refunds
      .command('show')
      .description('show a request with its flags, lines, limits and similar requests')
      .argument(...REQUEST_ARGUMENT)
      .option(...SAVE_OPTION),
    {
      async run(client, id, { save }) {
        const refund = await client.get(`/refunds/${id}`).catch((error) => explainFailure(client, id, error));
        return withSavedFiles(client, refund, save);
      },
      print: printRefund,
    },
  );
}

function addDecisionCommands(refunds) {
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
  stepAction(
    refunds
      .command('resume')
      .description('go on reviewing without the documents that were asked for')
      .requiredOption('--message <text>', 'why, for the holder'),
    'resume',
  );
  transitionAction(
    addApprovalOptions(refunds.command('approve'))
      .description('approve a request under review, as claimed unless you restate it')
      .option('--message <text>', 'a note for the holder; needed to pay less than the most allowed'),
    'approved',
    approvalOf,
  );
  stepAction(
    addApprovalOptions(refunds.command('correct'))
      .description('change an approval that is in no payment run, the account to pay, or a final rejection')
      .addOption(
        new Option(
          '--account <which>',
          'confirm the same account, or take the one that the household gives now',
        )
          .choices(['same', 'current'])
          .conflicts(APPROVAL_OPTION_NAMES),
      )
      .addOption(
        new Option('--resendable', 'let a rejected invoice be sent again').conflicts([
          ...APPROVAL_OPTION_NAMES,
          'account',
        ]),
      )
      .requiredOption('--message <text>', 'why, for the holder'),
    'corrections',
    ({ account, resendable, ...options }) => ({ account, resendable, ...approvalOf(options) }),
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
  transitionAction(
    refunds.command('pay').description('record that one refund was paid outside a payment run'),
    'paid',
  );
}

export function addRefundCommands(program) {
  const refunds = program.command('refunds').description("the back office's side of refund requests");
  addQueryCommands(refunds);
  addDecisionCommands(refunds);
}
