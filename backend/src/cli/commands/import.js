import { open } from 'node:fs/promises';
import { Transform } from 'node:stream';
import cliProgress from 'cli-progress';
import { Argument, Option } from 'commander';
import { DATE_ORDERS, IMPORT_KINDS } from '../../modules/imports/index.js';
import { Refusal } from '../operatorClient.js';
import { operatorAction } from '../operatorCommand.js';
import { printLine, printTable } from '../output.js';

const FAULT_COLUMNS = {
  Line: ({ row }) => row,
  Column: ({ field }) => field,
  Value: ({ value }) => value,
  Cause: ({ message }) => message,
};

/** The server takes the file only as fast as it checks it, so what has been sent is what has been checked. */
async function uploadWithProgress(client, kind, path, { dryRun, dates }) {
  const file = await open(path).catch(({ code }) => {
    throw new Error(code === 'ENOENT' ? `There is no file ${path}` : `Cannot open ${path} (${code})`);
  });
  const stats = await file.stat();
  if (stats.isDirectory()) throw new Error(`${path} is a folder. Name one CSV file.`);

  const bar = new cliProgress.SingleBar({
    format: '{bar} {percentage}% | {step} | {duration_formatted}',
    clearOnComplete: true,
    linewrap: null,
  });
  const body = new Transform({
    transform(chunk, encoding, done) {
      bar.increment(chunk.length);
      done(null, chunk);
    },
    flush(done) {
      bar.update({ step: dryRun ? 'Comparing' : 'Saving' });
      done();
    },
  });
  bar.start(stats.size, 0, { step: 'Checking rows' });
  file
    .createReadStream()
    .on('error', (error) => body.destroy(error))
    .pipe(body);
  try {
    return await client.upload(`/imports/${kind}`, { query: { dryRun, dates }, body, type: 'text/csv' });
  } finally {
    bar.stop();
  }
}

function printSummary({ kind, dryRun, added, updated, unchanged, removed, kept, warnings }) {
  const counts = `${added} added, ${updated} updated, ${unchanged} unchanged${removed ? `, ${removed} removed` : ''}`;
  printLine(dryRun ? `Dry run, nothing saved. ${kind} would have: ${counts}` : `${kind}: ${counts}`);
  if (kept) printLine(`Contact values kept, since accepted changes replaced the file's: ${kept}`);
  for (const warning of warnings) printLine(`Warning: ${warning}`);
}

export function addImportCommand(program) {
  operatorAction(
    program
      .command('import')
      .description("import the scheme's data from a CSV file, all or nothing")
      .addArgument(new Argument('<kind>', 'what the file holds').choices(IMPORT_KINDS))
      .argument('<file>', 'the CSV file, in UTF-8')
      .option('--dry-run', 'check the file and count its changes, but save nothing')
      .addOption(
        new Option('--dates <order>', 'how to read 12/03/2026, if the file does not show it').choices(
          DATE_ORDERS,
        ),
      ),
    {
      run: (client, kind, path, { json, ...options }) =>
        uploadWithProgress(client, kind, path, options).catch((error) => {
          const faults = error instanceof Refusal ? error.problem.errors : undefined;
          if (!json && faults?.length > 1) printTable(faults, FAULT_COLUMNS);
          throw error;
        }),
      print: printSummary,
    },
  );
}
