// Before every screen test: the stand-in for the backend, the phone's parts, and a clean phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';
import '../i18n';
import { queryClient } from '../shared/services/queryCache';
import { resetPhone } from './phone';
import { resetDialogs } from './phoneDialogs';
import { resetDisk } from './phoneFiles';
import { resetStandIn } from './standIn';

jest.mock('../shared/services/apiClient', () => ({ api: require('./standIn').standIn }));
jest.mock('../shared/services/backendUrl', () => ({
  ...jest.requireActual('../shared/services/backendUrl'),
  BACKEND_URL: 'https://scheme.test',
  isBackendUrlUsable: () => true,
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => require('./phoneDialogs').androidDatePicker,
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('expo-brightness', () => require('./phone').brightness);
jest.mock('expo-crypto', () => require('./phone').crypto);
jest.mock('expo-document-picker', () => require('./phoneFiles').documentPicker);
jest.mock('expo-file-system', () => require('./phoneFiles').fileSystem);
jest.mock('expo-image-manipulator', () => require('./phoneFiles').imageManipulator);
jest.mock('expo-image-picker', () => require('./phoneFiles').imagePicker);
jest.mock('expo-intent-launcher', () => require('./phoneDialogs').intentLauncher);
jest.mock('expo-sharing', () => require('./phoneDialogs').sharing);
jest.mock('expo-linking', () => require('./phone').linking);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-network', () => require('./phone').network);
jest.mock('expo-secure-store', () => require('./phone').secureStore);

// The drawer library touches a deprecated API on import, which would be reported once for every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({ __esModule: true, default() {} }));

configure({ asyncUtilTimeout: 15_000 });

let consoleErrors;

beforeEach(async () => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => consoleErrors.push(format(...parts)));
  resetStandIn();
  resetPhone();
  resetDisk();
  resetDialogs();
  await AsyncStorage.clear();
});

afterEach(() => {
  cleanup();
  queryClient.clear();
  jest.useRealTimers();
  // Replies and storage update screens between a test's steps, as on a phone; React's note on that is no fault.
  expect(consoleErrors.filter((message) => !/not wrapped in act|support act/.test(message))).toEqual([]);
});
