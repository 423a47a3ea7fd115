export { EstimateCard } from './components/EstimateCard';
export { useEstimate } from './hooks/useEstimate';
export { LimitCategoryScreen } from './screens/LimitCategoryScreen';
export { LimitsScreen } from './screens/LimitsScreen';
