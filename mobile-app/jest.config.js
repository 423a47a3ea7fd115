const path = require('node:path');

// Packages that ship as ES modules or Flow, which Jest has to transform.
const UNCOMPILED =
  '(react-native|@react-native|expo|@expo|@react-navigation|@sentry|standard-navigation|lucide)';

function project(platform) {
  const { transform, watchPlugins: _onlyForTheTopLevel, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    displayName: platform,
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`, ...preset.transformIgnorePatterns.slice(1)],
    // StatusBar clears its last immediate on the next mount, and Node hangs if that one was a fake.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    testMatch: ['<rootDir>/**/*.test.js?(x)'],
    setupFilesAfterEnv: [path.join(__dirname, 'testing/setup.js')],
  };
}

// The sending code against the real backend. No screen is drawn, so it runs once, in plain Node.
const faults = { displayName: 'faults', testMatch: ['<rootDir>/**/*.faults.js'] };

module.exports = { projects: [project('ios'), project('android'), faults], testTimeout: 120_000 };
