import { checkDocument } from '@beneficiary/rules';
import { fileTypeFromBuffer } from 'file-type';
import { DECODING, INSPECTION } from './caps.js';
import { createDecoder } from './decoder.js';
import { checkImage } from './images.js';
import { createPdfInspector } from './pdfInspector.js';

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
 * Judges uploaded files, given as Buffers, and reads invoices' QR codes. Each has its own queue, so that a sending
 * never waits behind a reading.
 */
export function createFileReader({ decoding = DECODING } = {}) {
  const pdfInspector = createPdfInspector(INSPECTION);
  const decoder = createDecoder(decoding);

  async function examine(bytes) {
    const mimeType = await mimeTypeOf(bytes);
    const error = checkDocument({ mimeType, sizeBytes: bytes.length });
    if (error) return { error };
    const findings = mimeType === PDF ? await pdfInspector.check(bytes) : await checkImage(bytes);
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
      return { mimeType, invoice: await decoder.findInvoice({ bytes, pageCount }) };
    },

    async close() {
      await Promise.all([pdfInspector.close(), decoder.close()]);
    },
  };
}
