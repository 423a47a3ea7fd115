// The decoder's aide. It says when it is ready, then answers each file.
import { followParent } from '../../shared/aides.js';
import { findInvoiceInImage, findInvoiceInPdf } from './findInvoice.js';

followParent();
process.on('message', async ({ bytes, pageCount }) => {
  process.send({
    invoice: await (pageCount ? findInvoiceInPdf(bytes, pageCount) : findInvoiceInImage(bytes)),
  });
});
process.send('ready');
