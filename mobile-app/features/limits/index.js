export { EstimateCard } from './components/EstimateCard';
export { useEstimate } from './hooks/useEstimate';
export { useLimits } from './hooks/useLimits';
export { LimitCategoryScreen } from './screens/LimitCategoryScreen';
export { LimitsScreen } from './screens/LimitsScreen';
