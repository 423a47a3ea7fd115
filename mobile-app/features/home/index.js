export { CardScreen } from './screens/CardScreen';
export { HomeScreen } from './screens/HomeScreen';
