export { globalPositionRoutes } from './routes.js';
