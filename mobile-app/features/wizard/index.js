export { RefundWizardScreen } from './screens/RefundWizardScreen';
