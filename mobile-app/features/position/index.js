export { GlobalPositionScreen } from './screens/GlobalPositionScreen';
