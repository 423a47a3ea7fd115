export { importCsv } from './importCsv.js';
export { IMPORT_KINDS } from './kinds/index.js';
export { lockImports } from './locks.js';
export { contactOf, contactValueDigest, everImported } from './merging/contactData.js';
export { DATE_ORDERS } from './parsing/dateOrder.js';
export { importRoutes } from './routes.js';
export { toCsv } from './toCsv.js';
