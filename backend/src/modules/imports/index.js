export { importCsv } from './importCsv.js';
export { IMPORT_KINDS } from './kinds/index.js';
export { DATE_ORDERS } from './parsing/dateOrder.js';
export { importRoutes } from './routes.js';
export { toCsv } from './toCsv.js';
