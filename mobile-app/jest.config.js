// Packages that ship as ES modules or Flow, which Jest has to transform.
const UNCOMPILED =
  '(react-native|@react-native|expo|@expo|@react-navigation|@sentry|standard-navigation|lucide)';

const TESTS_START_AT = Date.parse('2027-01-06T12:00:00Z');

const EVERY_TEST = '<rootDir>/**/*.test.js?(x)';
// The tests of code that differs between iOS and Android. LONG_TESTS=1 runs every test on both.
const PLATFORM_TESTS = '<rootDir>/**/{cards,opening,providers,DateField}.test.jsx';

function project(platform, tests) {
  const { transform, watchPlugins: _onlyForTheTopLevel, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    displayName: platform,
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`, ...preset.transformIgnorePatterns.slice(1)],
    // StatusBar clears its last immediate on the next mount, and Node hangs if that one was a fake.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'], now: TESTS_START_AT },
    globals: { ...preset.globals, TESTS_START_AT },
    testMatch: [tests],
    setupFilesAfterEnv: ['<rootDir>/testing/clock.js', '<rootDir>/testing/setup.js'],
  };
}

// The sending code against the real backend. No screen is drawn, so it runs once, in plain Node.
const faults = { displayName: 'faults', testMatch: ['<rootDir>/**/*.faults.js'] };

const android = project('android', process.env.LONG_TESTS === '1' ? EVERY_TEST : PLATFORM_TESTS);

module.exports = { projects: [project('ios', EVERY_TEST), android, faults], testTimeout: 120_000 };
