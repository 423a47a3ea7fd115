export { ChangeOutcomes } from './components/ChangeOutcomes';
export { ThemeSetting } from './components/ThemeSetting';
export { EditContactScreen } from './screens/EditContactScreen';
export { ProfileScreen } from './screens/ProfileScreen';
