export { CareTypeSelect } from './components/CareTypeSelect';
export { useCareTypes } from './hooks/useCareTypes';
