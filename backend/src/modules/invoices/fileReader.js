import { checkDocument } from '@beneficiary/rules';
import { fileTypeFromBuffer } from 'file-type';
import { createChildQueue } from '../../shared/childProcess.js';
import { DECODING_TIMEOUT_MS, PDF_CHECK_TIMEOUT_MS } from './caps.js';
import { checkImage } from './images.js';

const PDF_CHECKER = new URL('pdfCheckerProcess.js', import.meta.url);
const DECODER = new URL('decoderProcess.js', import.meta.url);

const PDF = 'application/pdf';
/** Enough for every signature, and too little for an archive to be unpacked in search of its kind. */
const SIGNATURE_BYTES = 4100;

async function mimeTypeOf(bytes) {
  const start = bytes.subarray(0, SIGNATURE_BYTES);
  // Some invoicing sites send blank lines ahead of the PDF, and every viewer opens it all the same.
  if (/^\s+%PDF-/.test(start.toString('latin1'))) return PDF;
  const type = await fileTypeFromBuffer(start).catch(() => undefined);
  return type?.mime;
}

/**
 * Checks uploaded files, given as Buffers, and reads invoices' QR codes. Each has its own process, so that a sending
 * never waits behind a reading.
 */
export function createFileReader({ decodingTimeoutMs = DECODING_TIMEOUT_MS } = {}) {
  const pdfChecker = createChildQueue(PDF_CHECKER, { timeoutMs: PDF_CHECK_TIMEOUT_MS });
  const decoder = createChildQueue(DECODER, { timeoutMs: decodingTimeoutMs, lowPriority: true });
  const checkPdf = async (bytes) => (await pdfChecker.call({ bytes })) ?? { error: 'file_damaged' };

  async function examine(bytes) {
    const mimeType = await mimeTypeOf(bytes);
    const error = checkDocument({ mimeType, sizeBytes: bytes.length });
    if (error) return { error };
    const findings = mimeType === PDF ? await checkPdf(bytes) : await checkImage(bytes);
    return { mimeType, ...findings };
  }

  return {
    /** `{ mimeType }`, or `{ error }`. */
    async inspect(bytes) {
      const { mimeType, error } = await examine(bytes);
      return error ? { error } : { mimeType };
    },

    /** `{ mimeType, invoice }`, where the invoice may be null, or `{ error }`. */
    async readInvoice(bytes) {
      const { mimeType, error, pageCount, decodable } = await examine(bytes);
      if (error) return { error };
      if (mimeType !== PDF && !decodable) return { mimeType, invoice: null };
      return { mimeType, invoice: await decoder.call({ bytes, pageCount }) };
    },

    async readInvoices(bytes) {
      const { invoice } = await this.readInvoice(bytes);
      return { invoices: invoice ? [invoice] : [] };
    },

    async close() {
      await Promise.all([pdfChecker.close(), decoder.close()]);
    },
  };
}
