// The backend reads the invoice codes in a sent request's files itself: what the phone read is never trusted.
import PQueue from 'p-queue';
import { buffer } from 'node:stream/consumers';
import { operatorActor } from '../../shared/actors.js';
import { BACKGROUND } from '../../shared/fairQueue.js';
import { openDocument } from '../documents/index.js';
import { BEARS_ON_INVOICE } from './flags.js';

// Past this, a request's files wait until the back office opens it.
const MAX_WAITING = 1000;

/** The unread files of request $1, and of the others whose codes may give its invoice's total. */
const UNREAD = `
  select d.refund_id as "refundId", d.id from refunds asked
  join refunds r on ${BEARS_ON_INVOICE} join documents d on d.refund_id = r.id
  where asked.id = $1 and d.invoices is null`;

const STORE = 'update documents set invoices = $3 where refund_id = $1 and id = $2 and invoices is null';

// The database stores no NUL, which a code can hold.
const withoutNul = (key, value) => (typeof value === 'string' ? value.replaceAll('\0', '') : value);

/** Reads the unread files, and stores each reading that `isFinal`. The decoders are shared fairly between `owner`s. */
async function readUnread(context, id, { isFinal, owner, signal }) {
  const { db, fileReader } = context;
  for (const document of await db.query(UNREAD, [id])) {
    const { content } = await openDocument(context, document.refundId, document.id);
    const reading = await fileReader.readInvoices(await buffer(content), { owner, signal });
    if (!isFinal(reading)) continue;
    await db.query(STORE, [
      document.refundId,
      document.id,
      JSON.stringify(reading.invoices ?? [], withoutNul),
    ]);
  }
}

/** For an operator who waits. A file that cannot be read must not hold up the decision for good, so it has no codes. */
export const readSentInvoices = (context, id, operator) =>
  readUnread(context, id, { owner: operatorActor(operator), isFinal: () => true });

// The file passed its checks when it was uploaded, so the machine may only have been busy.
const isComplete = ({ error, gaveUp }) => !error && !gaveUp;

/** → `readLater(id)`, which reads a request's files behind the calls, one request at a time. */
export function readInBackground(app, context) {
  const queue = new PQueue({ concurrency: 1 });
  const waiting = new Set();
  const closing = new AbortController();
  const { signal } = closing;
  app.addHook('preClose', () => {
    queue.clear();
    closing.abort();
    return queue.onIdle();
  });

  return function readLater(id) {
    if (signal.aborted || waiting.has(id) || waiting.size >= MAX_WAITING) return;
    waiting.add(id);
    queue
      .add(() => {
        waiting.delete(id);
        return readUnread(context, id, { owner: BACKGROUND, isFinal: isComplete, signal });
      })
      .catch((err) => signal.aborted || app.log.warn({ err }, "a sent request's files were not read"));
  };
}
