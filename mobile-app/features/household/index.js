export { MemberChips } from './components/MemberChips';
export { MemberSelect } from './components/MemberSelect';
export { useSavedCards } from './services/cardStore';
export { HOUSEHOLD_KEY, useHousehold } from './services/household';
