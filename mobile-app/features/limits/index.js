export { EstimateCard } from './components/EstimateCard';
export { useLimits } from './services/limits';
export { useEstimate } from './services/useEstimate';
