// The backend reads the invoice codes in a sent request's files itself: what the phone read is never trusted.
import PQueue from 'p-queue';
import { buffer } from 'node:stream/consumers';
import { openDocument } from './downloads.js';
import { BACK_OFFICE } from './rows.js';

// Past this, a request's files wait until the back office opens it.
const MAX_WAITING = 1000;

/** The unread files of request $1, and of its rivals, whose codes may give the invoice's total. */
const UNREAD = `
  select d.refund_id as "refundId", d.id from refunds asked
  join refunds r using (invoice_key, provider_tax_id) join documents d on d.refund_id = r.id
  where asked.id = $1 and r.state <> 'draft' and (r.id = $1 or r.state <> 'rejected') and d.invoices is null`;

/** `owner` is who waits for the reading, so that the decoders can be shared fairly. */
export async function readSentInvoices({ db, fileReader }, id, owner) {
  for (const document of await db.query(UNREAD, [id])) {
    const { content } = await openDocument(db, BACK_OFFICE, document.refundId, document.id);
    const { invoices = [] } = await fileReader.readInvoices(await buffer(content), { owner });
    await db.query('update documents set invoices = $3 where refund_id = $1 and id = $2', [
      document.refundId,
      document.id,
      // The database stores no NUL, which a code can hold.
      JSON.stringify(invoices, (key, value) => value?.replaceAll?.('\0', '') ?? value),
    ]);
  }
}

/** → `readLater(id)`, which reads a request's files behind the calls, one request at a time. */
export function readInBackground(app, context) {
  const queue = new PQueue({ concurrency: 1 });
  const waiting = new Set();
  app.addHook('preClose', () => {
    queue.clear();
    return queue.onIdle();
  });

  return function readLater(id) {
    if (waiting.has(id) || waiting.size >= MAX_WAITING) return;
    waiting.add(id);
    queue
      .add(() => {
        waiting.delete(id);
        return readSentInvoices(context, id, 'background');
      })
      .catch((err) => app.log.warn({ err }, "a sent request's files were not read"));
  };
}
