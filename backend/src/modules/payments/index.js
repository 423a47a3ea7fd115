export { paymentRoutes } from './routes.js';
