// The decoder's process. It says when it is ready, answers each file, and ends when its parent does.
import { findInvoiceInImage, findInvoiceInPdf } from './findInvoice.js';

// Ctrl-C reaches every process of the server, and a reading under way is to be finished.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());

process.on('message', async ({ bytes, pageCount }) => {
  process.send({
    invoice: await (pageCount ? findInvoiceInPdf(bytes, pageCount) : findInvoiceInImage(bytes)),
  });
});
process.send('ready');
