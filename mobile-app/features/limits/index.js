export { EstimateCard } from './components/EstimateCard';
export { LimitCategoryScreen } from './screens/LimitCategoryScreen';
export { LimitsScreen } from './screens/LimitsScreen';
export { useLimits } from './services/limits';
export { useEstimate } from './services/useEstimate';
