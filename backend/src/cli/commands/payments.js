import { formatEuros, formatPlainAmount, isDate } from '@beneficiary/rules';
import { InvalidArgumentError } from 'commander';
import { collecting, operatorAction, parseCount, parseRefundId } from '../operatorCommand.js';
import { counted, printLine, printTable, toMinute } from '../output.js';
import { assertCanSave, saveRunFile } from './saveRunFile.js';

const RUN_ARGUMENT = ['<run>', "the run's number", parseCount];
const OUT_OPTION = ['--out <file>', 'a new file to write (default: payment-run-N.csv)'];

const HOLD_REASONS = {
  payee_retired: 'its owner has left the scheme or the household',
  transfer_returned: 'a transfer to it was returned',
};

function parseDate(text) {
  if (!isDate(text.trim())) throw new InvalidArgumentError('Write it as year-month-day, like 2027-03-15.');
  return text.trim();
}

const transfers = (count, cents) => `${counted(count, 'transfer')}, ${formatEuros(cents)}`;

function printAccountAdvice() {
  printLine('To release one, pay the account that its household gives now, or confirm the same one:');
  printLine('  refunds correct REFERENCE --account current --message "…"');
  printLine('  refunds correct REFERENCE --account same --message "…"');
}

function printHeldBack({ heldBack, heldBackCount }) {
  if (heldBackCount === 0) return;
  printLine();
  const shown = heldBack.length < heldBackCount ? `; these are the oldest ${heldBack.length}` : '';
  printLine(`Held back: ${counted(heldBackCount, 'request')}${shown}`);
  printTable(heldBack, {
    Reference: ({ reference }) => reference,
    Refund: ({ amountCents }) => formatPlainAmount(amountCents),
    Owner: ({ payeeName }) => payeeName,
    Account: ({ iban }) => iban,
    Why: ({ reason }) => HOLD_REASONS[reason],
  });
  printAccountAdvice();
}

function printSaved({ run, savedAs }) {
  const held = transfers(run.transferCount - run.returnedCount, run.totalCents - run.returnedCents);
  printLine(`Payment run ${run.id} is in ${savedAs}: ${held}`);
  printLine(
    run.paidOn
      ? `It was paid on ${run.paidOn}. Do not give it to the bank again.`
      : `Give it to the bank once. When the bank has paid it, run \`payments done ${run.id}\`.`,
  );
}

function printDone({ id, paidOn, transferCount, totalCents, returnedCount, returnedCents }) {
  printLine(
    `Payment run ${id} was paid on ${paidOn}: ${transfers(transferCount - returnedCount, totalCents - returnedCents)}`,
  );
  if (returnedCount === 0) return;
  printLine(`Returned: ${transfers(returnedCount, returnedCents)}. Later runs hold back a returned request.`);
  printAccountAdvice();
}

const printRuns = (runs) =>
  printTable(
    runs,
    {
      Run: ({ id }) => id,
      'Started (UTC)': ({ startedAt }) => toMinute(startedAt),
      By: ({ startedBy }) => startedBy,
      Transfers: ({ transferCount }) => transferCount,
      Total: ({ totalCents }) => formatPlainAmount(totalCents),
      Paid: ({ paidOn }) => paidOn ?? 'not yet',
      Returned: ({ returnedCount, returnedCents }) =>
        returnedCount > 0 ? `${returnedCount} (${formatPlainAmount(returnedCents)})` : null,
    },
    'No payment runs.',
  );

async function startAndSave(client, { out }) {
  if (out) await assertCanSave(out);
  const started = await client.post('/payments');
  const { run } = started;
  if (!run) return { ...started, savedAs: null };
  const savedAs = await saveRunFile(client, run, out).catch(({ message }) => {
    throw new Error(
      `${message}\nPayment run ${run.id} was started, but its file was not written. ` +
        `Get it with \`payments file ${run.id} --out FILE\`.`,
    );
  });
  return { ...started, savedAs };
}

export function addPaymentCommands(program) {
  const payments = program.command('payments').description('pay approved requests, a run at a time');

  operatorAction(
    payments
      .command('start')
      .description('put the approved requests into a run, and write its CSV for the bank')
      .option(...OUT_OPTION),
    {
      run: startAndSave,
      print(started) {
        if (started.run) printSaved(started);
        else printLine('Nothing can be paid now, so no run was started. `payments list` shows earlier runs.');
        printHeldBack(started);
      },
    },
  );

  operatorAction(
    payments
      .command('list')
      .description('list runs, newest first')
      .option('--limit <count>', 'stop after this many (default: all)', parseCount),
    { run: (client, { limit }) => client.listAll('/payments', {}, limit), print: printRuns },
  );

  operatorAction(
    payments
      .command('file')
      .description("write a run's CSV again")
      .argument(...RUN_ARGUMENT)
      .option(...OUT_OPTION),
    {
      async run(client, id, { out }) {
        const run = await client.get(`/payments/${id}`);
        return { run, savedAs: await saveRunFile(client, run, out) };
      },
      print: printSaved,
    },
  );

  operatorAction(
    payments
      .command('done')
      .description('record that the bank has paid a run')
      .argument(...RUN_ARGUMENT)
      .option('--date <date>', 'the day it was paid, as 2027-03-15 (default: today)', parseDate)
      .option(
        '--returned <references...>',
        'transfers that came back; these stay Approved',
        collecting(parseRefundId),
      ),
    {
      run: (client, id, { date, returned }) =>
        client.post(`/payments/${id}/done`, { paidOn: date, returned }),
      print: printDone,
    },
  );
}
