import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { OUT_OF_MEMORY_EXIT_CODE } from '../../shared/childProcess.js';
import { MAX_PDF_HEAP_BYTES, PAGE_SIDE } from './caps.js';

const WASM_PATH = createRequire(import.meta.url).resolve('@hyzyla/pdfium/pdfium.wasm');

let library;

/** A small PDF can unpack to gigabytes, so PDFium is refused memory past the cap. */
function instantiateWithCappedHeap(imports, receive) {
  const growHeap = imports.env.emscripten_resize_heap;
  imports.env.emscripten_resize_heap = (bytes) => bytes >>> 0 <= MAX_PDF_HEAP_BYTES && growHeap(bytes);
  const compiled = new WebAssembly.Module(readFileSync(WASM_PATH));
  receive(new WebAssembly.Instance(compiled, imports), compiled);
}

async function withDocument(bytes, use) {
  library ??= await PDFiumLibrary.init({ instantiateWasm: instantiateWithCappedHeap });
  try {
    const document = await library.loadDocument(bytes);
    const result = await use(document);
    document.destroy();
    return result;
  } catch (error) {
    // A trap is how PDFium runs out of memory. Ending the process is the only way to free it at once.
    if (error instanceof WebAssembly.RuntimeError) process.exit(OUT_OF_MEMORY_EXIT_CODE);
    return { error: /password|security/i.test(error.message) ? 'pdf_locked' : 'file_damaged' };
  }
}

/** `{ pageCount }`, or `{ error }`. No page is parsed, so this is quick at any size. */
export const checkPdf = ({ bytes }) =>
  withDocument(bytes, (document) => {
    const pageCount = document.getPageCount();
    return pageCount > 0 ? { pageCount } : { error: 'file_damaged' };
  });

/** `{ picture }` in grey, or `{ error }`. */
export const renderPdfPage = (bytes, pageIndex) =>
  withDocument(bytes, async (document) => {
    const page = document.getPage(pageIndex);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = PAGE_SIDE / Math.max(originalWidth, originalHeight, 1);
    const { data, width, height } = await page.render({ scale, colorSpace: 'Gray', render: 'bitmap' });
    return data.length > 0 ? { picture: { data, width, height } } : { error: 'file_damaged' };
  });
