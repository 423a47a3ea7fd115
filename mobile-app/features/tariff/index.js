export { CareTypeSelect } from './components/CareTypeSelect';
export { useCareTypes } from './services/careTypes';
