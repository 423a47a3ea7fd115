import js from '@eslint/js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = import.meta.dirname;
const APP_TESTS = ['mobile-app/**/*.{test,faults}.{js,jsx}', 'mobile-app/testing/**'];
const APP_TOOLING = ['mobile-app/*.config.js', 'mobile-app/plugins/*.js'];
const TESTS = ['**/*.{test,faults}.{js,jsx}', '**/testing/**'];

const readonly = (names) => Object.fromEntries(names.map((name) => [name, 'readonly']));

// What Hermes and React Native provide. Anything else that browsers or Node have, such as `crypto`, is refused.
const PHONE_GLOBALS = readonly([
  ...['__DEV__', 'process', 'console', 'AbortController', 'FormData', 'URL', 'URLSearchParams'],
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'requestAnimationFrame'],
]);

/** Each folder under `parent` reaches its siblings only through their index. */
function throughIndexOnly(parent) {
  const names = readdirSync(join(ROOT, parent), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
  const indexes = names.map((name) => `${name}/index.js`);
  return {
    indexes,
    zones: names.map((name) => ({ target: `${parent}/${name}`, from: parent, except: [name, ...indexes] })),
  };
}

const features = throughIndexOnly('mobile-app/features');
const modules = throughIndexOnly('backend/src/modules');

const IMPORT_DIRECTIONS = [
  { target: 'rules', from: ['mobile-app', 'backend'] },
  { target: 'mobile-app', from: ['backend', 'mobile-app/testing'] },
  { target: 'mobile-app/shared', from: ['mobile-app/features', 'mobile-app/navigation'] },
  { target: 'mobile-app/features', from: 'mobile-app/navigation' },
  {
    target: ['mobile-app/navigation', 'mobile-app/App.jsx'],
    from: 'mobile-app/features',
    except: features.indexes,
  },
  ...features.zones,
  { target: 'backend', from: ['mobile-app', 'backend/src/testing'] },
  {
    target: 'backend/src/shared',
    from: ['backend/src/modules', 'backend/src/cli', 'backend/src/demo', 'backend/src/serve'],
  },
  { target: 'backend/src/modules', from: ['backend/src/cli', 'backend/src/demo', 'backend/src/serve'] },
  {
    target: ['backend/src/cli', 'backend/src/demo', 'backend/src/serve', 'backend/src/app.js'],
    from: 'backend/src/modules',
    except: modules.indexes,
  },
  { target: 'backend/src/serve', from: 'backend/src/demo' },
  ...modules.zones,
];

export default [
  { ignores: ['mobile-app/{dist,android,ios,.expo}/', '.cache/', '.demo/', 'test-results/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.jsx', '.json'] })],
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
      'import-x/named': 'error',
      'import-x/no-duplicates': 'error',
    },
  },
  {
    files: ['**/*.{js,jsx}'],
    ignores: TESTS,
    rules: { 'import-x/no-restricted-paths': ['error', { basePath: ROOT, zones: IMPORT_DIRECTIONS }] },
  },
  {
    files: [
      '*.js',
      '{backend,bench,drills,e2e,scripts}/**/*.js',
      'rules/**/*.test.js',
      ...APP_TESTS,
      ...APP_TOOLING,
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile-app/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { globals: PHONE_GLOBALS, parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', message: 'Import each icon by its path: the index adds 2.6 MB.' },
        { name: 'date-fns', message: 'Import each function by its path.' },
      ],
    },
  },
  {
    files: ['mobile-app/{features,navigation,shared}/**/*.{js,jsx}'],
    ignores: ['mobile-app/shared/constants/theme.js', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  {
    files: ['rules/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: "The phone's engine formats differently." },
      ],
    },
  },
  // Browser tests run some functions in the page.
  {
    files: ['mobile-app/**/*.web.{js,jsx}', '{e2e,bench}/**/*.js', 'backend/**/*.browser.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: APP_TESTS, languageOptions: { globals: globals.jest } },
];
