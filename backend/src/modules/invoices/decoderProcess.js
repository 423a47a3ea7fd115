import { answerCalls } from '../../shared/childProcess.js';
import { findInvoiceInImage, findInvoiceInPdf } from './findInvoice.js';

answerCalls(({ bytes, pageCount }) =>
  pageCount ? findInvoiceInPdf(bytes, pageCount) : findInvoiceInImage(bytes),
);
