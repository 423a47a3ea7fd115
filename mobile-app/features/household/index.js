export { MemberChips } from './components/MemberChips';
export { MemberSelect } from './components/MemberSelect';
export { HOUSEHOLD_KEY, useHousehold } from './hooks/useHousehold';
export { useSavedCards } from './services/cardStore';
export { shortName } from './services/shortName';
