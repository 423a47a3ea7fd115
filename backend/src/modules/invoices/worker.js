// What a lane's thread can be asked to do: the work that would otherwise block the event loop.
export { checkPdf, renderPdfPage } from './pdf.js';
export { scanCodes } from './qrCodes.js';
