export { BenefitsDrawer } from './components/BenefitsDrawer';
export { BenefitsHubScreen } from './screens/BenefitsHubScreen';
