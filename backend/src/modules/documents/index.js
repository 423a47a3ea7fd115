export { openDocument, storingDocuments } from './contents.js';
export { downloadRoute } from './download.js';
export { sweepObjects } from './objects.js';
export { documentRoutes } from './routes.js';
