export { ProviderDetailScreen } from './screens/ProviderDetailScreen';
export { ProvidersScreen } from './screens/ProvidersScreen';
