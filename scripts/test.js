// Runs the linter and every suite, or those named: `npm test -- backend screens`. LONG_TESTS=1 runs their long forms.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { installChromium, installedChromium } from './chromium.js';
import { APP_FOLDER, PLAYWRIGHT, ROOT, runNode, step } from './run.js';

const tool = (path) => join(ROOT, 'node_modules', path);

function runNodeTests(folder) {
  const files = readdirSync(join(ROOT, folder), { recursive: true }).filter((name) =>
    name.endsWith('.test.js'),
  );
  runNode(['--test', '--test-reporter=spec', ...files.map((name) => join(folder, name))]);
}

const runJest = (args = [], env = {}) =>
  runNode([tool('jest/bin/jest.js'), `--maxWorkers=${Math.min(availableParallelism(), 4)}`, ...args], {
    cwd: APP_FOLDER,
    env,
  });

function runPlaywright(args = [], env = {}) {
  if (!installedChromium()) installChromium();
  runNode(['scripts/buildWeb.js']);
  runNode([PLAYWRIGHT, 'test', ...args], { env });
}

const SUITES = {
  lint() {
    runNode([tool('eslint/bin/eslint.js'), '--max-warnings=0', '.']);
    runNode([tool('prettier/bin/prettier.cjs'), '--check', '.']);
  },
  rules: () => runNodeTests('rules'),
  backend: () => runNodeTests('backend'),
  screens: runJest,
  browser: runPlaywright,
  /** Only what the long forms add to the suites above. It runs only when named. */
  long() {
    const env = { LONG_TESTS: '1' };
    // The embedded database never interleaves requests, so races show only on PostgreSQL.
    const withServers = ['scripts/postgres.js', process.execPath, 'scripts/seaweed.js', process.execPath];
    runNode([...withServers, 'scripts/test.js', 'backend'], { env });
    runJest(['--selectProjects', 'android', 'faults'], env);
    runPlaywright(['--grep', '@long'], env);
  },
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) {
  console.error(`There is no suite called ${unknown}. Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}

for (const name of asked.length > 0 ? asked : Object.keys(SUITES).filter((name) => name !== 'long')) {
  step(`Checking: ${name}`);
  SUITES[name]();
}
