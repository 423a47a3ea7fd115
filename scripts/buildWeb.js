// Builds the app for the browser, which is how the demo and the browser tests run it.
import { runExpo, step } from './run.js';
import { unlessUpToDate } from './upToDate.js';

const settings = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

unlessUpToDate(
  { inputs: ['mobile-app', 'rules', 'package-lock.json'], settings, stamp: 'mobile-app/dist/.built-from' },
  () => {
    step('Building the app (about a minute the first time)');
    runExpo(['export', '--platform', 'web']);
  },
);
