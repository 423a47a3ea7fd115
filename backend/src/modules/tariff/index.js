export { TARIFF_VERSION, currentTariff } from './currentTariff.js';
export { careTypeSchema, tariffRoutes } from './routes.js';
