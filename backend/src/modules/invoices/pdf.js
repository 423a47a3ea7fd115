import { PDFiumLibrary } from '@hyzyla/pdfium';
import { OUT_OF_MEMORY_EXIT_CODE } from '../../shared/childProcess.js';
import { PICTURE_WIDTH, scaleTo } from './caps.js';

let library;

async function withDocument(bytes, use) {
  library ??= await PDFiumLibrary.init();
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

/** A grey picture, or null when the page cannot be drawn. */
export async function renderPdfPage(bytes, pageIndex) {
  const { data, width, height } = await withDocument(bytes, (document) => {
    const page = document.getPage(pageIndex);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = scaleTo(PICTURE_WIDTH, { width: originalWidth, height: originalHeight });
    return page.render({ scale, colorSpace: 'Gray', render: 'bitmap' });
  });
  return data?.length > 0 ? { data, width, height } : null;
}
