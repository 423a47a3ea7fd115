export { HomeSupportSimulatorScreen } from './screens/HomeSupportSimulatorScreen';
export { RefundSimulatorScreen } from './screens/RefundSimulatorScreen';
