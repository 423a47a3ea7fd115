import cliProgress from 'cli-progress';
import { operatorAction } from '../operatorCommand.js';
import { counted, printLine } from '../output.js';

async function moveAll(client) {
  const countLeft = async () => (await client.get('/documents')).inDatabase;
  const bar = new cliProgress.SingleBar({
    format: '{bar} {value} of {total} files | {duration_formatted}',
    noTTYOutput: true,
    linewrap: null,
  });
  let moved = 0;
  let cursor = null;
  bar.start(await countLeft(), 0);
  try {
    do {
      const batch = await client.post('/documents/move', { cursor });
      moved += batch.moved;
      cursor = batch.next;
      bar.update(moved);
    } while (cursor);
  } finally {
    bar.stop();
  }
  return { moved, inDatabase: await countLeft() };
}

function printMoved({ moved, inDatabase }) {
  printLine(
    `Moved ${counted(moved, 'file')} to the object store. The database now holds ${counted(inDatabase, 'file')}.`,
  );
  if (inDatabase > 0) printLine('Check that every node has S3_URL set, and run this again.');
}

export function addDocumentCommands(program) {
  const documents = program.command('documents').description("look after requests' files");
  operatorAction(
    documents
      .command('move')
      .description("move the database's files to the object store; safe to stop and run again"),
    { run: moveAll, print: printMoved },
  );
}
