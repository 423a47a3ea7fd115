export { loadPlaces } from './loadPlaces.js';
export { providerRoutes } from './routes.js';
