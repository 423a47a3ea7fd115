export { createFileReader } from './fileReader.js';
export { invoiceRoutes } from './routes.js';
