// Installs the packages, unless they are already those of the lockfile.
import { runNpm, step } from './run.js';
import { unlessUpToDate } from './upToDate.js';

unlessUpToDate({ inputs: ['package-lock.json'], stamp: 'node_modules/.installed-from' }, () => {
  step('Installing packages (about a minute)');
  // No package needs its install script, and skipping them keeps the install to the registry alone.
  runNpm(['ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund']);
});
