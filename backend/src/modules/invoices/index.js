export { createFileReader } from './fileReader.js';
export { invoiceRoutes, invoiceSchema } from './routes.js';
