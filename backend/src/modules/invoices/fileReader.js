import { isDeepStrictEqual } from 'node:util';
import { checkDocument, fileTypeOf } from '@beneficiary/rules';
import { createChildPool } from '../../shared/childProcessPool.js';
import {
  DECODERS,
  DECODING_CAPS,
  MAX_FILE_CPU_MS,
  MAX_PAGES,
  MAX_RETOUCHED_PAGES,
  PDF_CHECK_CAPS,
} from './caps.js';
import { checkImage } from './images.js';

const PDF_CHECKER = new URL('pdfCheckerProcess.js', import.meta.url);
const DECODER = new URL('decoderProcess.js', import.meta.url);

const PDF = 'application/pdf';

/** The law puts the code on an invoice's first or last page, so those come before any cap is reached. */
function pagesToRead(pageCount) {
  const leading = Array(Math.min(pageCount, MAX_PAGES) - 1).keys();
  const indexes = [...new Set([0, pageCount - 1, ...leading])];
  return indexes.map((pageIndex, at) => ({ pageIndex, retouch: at < MAX_RETOUCHED_PAGES }));
}

const distinct = (invoices) =>
  invoices.filter((invoice, at) => invoices.findIndex((other) => isDeepStrictEqual(other, invoice)) === at);

/**
 * Checks uploaded files, given as Buffers, and reads invoices' QR codes. Each has its own processes, so that a sending
 * never waits behind a reading. A `caller` is `{ owner, signal }`: owners take turns, and an abort drops the work.
 */
export function createFileReader({ maxFileCpuMs = MAX_FILE_CPU_MS } = {}) {
  const pdfChecker = createChildPool(PDF_CHECKER, { size: 1, caps: PDF_CHECK_CAPS });
  const decoders = createChildPool(DECODER, { size: DECODERS, caps: DECODING_CAPS, lowPriority: true });

  async function checkPdf(bytes, caller) {
    const reply = await pdfChecker.call({ bytes }, caller);
    return reply?.output ?? { error: 'file_damaged' };
  }

  async function examine(bytes, caller) {
    const mimeType = fileTypeOf(bytes);
    const error = checkDocument({ mimeType, sizeBytes: bytes.length });
    if (error) return { error };
    const findings = mimeType === PDF ? await checkPdf(bytes, caller) : await checkImage(bytes);
    return { mimeType, ...findings };
  }

  /** Each page is a call of its own, so that other owners get their turn in between. */
  async function decode(bytes, pages, caller) {
    let invoices = [];
    let cpuMs = 0;
    for (const page of pages) {
      const reply = cpuMs < maxFileCpuMs && (await decoders.call({ bytes, ...page }, caller));
      if (!reply) return { invoices, gaveUp: true };
      invoices = distinct([...invoices, ...reply.output]);
      cpuMs += reply.cpuMs;
    }
    return { invoices, gaveUp: false };
  }

  return {
    /** `{ mimeType }`, or `{ error }`. */
    async inspect(bytes, caller) {
      const { mimeType, error } = await examine(bytes, caller);
      return error ? { error } : { mimeType };
    },

    /** `{ mimeType, invoices, gaveUp }`, or `{ error }`. When a cap ends it, `invoices` are those found so far. */
    async readInvoices(bytes, caller) {
      const { mimeType, error, pageCount, isTooLarge } = await examine(bytes, caller);
      if (error) return { error };
      if (isTooLarge) return { mimeType, invoices: [], gaveUp: true };
      const pages = pageCount ? pagesToRead(pageCount) : [{ retouch: true }];
      return { mimeType, ...(await decode(bytes, pages, caller)) };
    },

    async close() {
      await pdfChecker.close();
      await decoders.close();
    },
  };
}
