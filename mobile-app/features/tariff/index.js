export { CareTypeSelect } from './components/CareTypeSelect';
export { CareTypeTerms } from './components/CareTypeTerms';
export { QuantityField } from './components/QuantityField';
export { useCareTypeSearch } from './hooks/useCareTypeSearch';
export { LIMITS_KEY, usageOf, useLimits } from './hooks/useLimits';
export { TARIFF_KEY, useTariff, useTariffAhead } from './hooks/useTariff';
