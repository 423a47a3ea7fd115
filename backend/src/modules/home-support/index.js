export { homeSupportRoutes } from './routes.js';
