import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serveEnv } from '../testing/index.js';
import { readDemoSettings, readServeSettings } from './settings.js';

const LONG = '0123456789abcdef0123456789abcdef';
const settingsWith = (env) => readServeSettings(serveEnv('postgres://db.example/refunds', env));

test('every missing setting is named at once, and none of them has a default', () => {
  const required = [
    'DATABASE_URL',
    'PUBLIC_URL',
    'TOKEN_SECRET',
    'OPERATOR_TOKENS',
    'MOBILE_KEY_URL',
    'MOBILE_KEY_CLIENT_ID',
  ];
  assert.throws(
    () => readServeSettings({ TOKEN_SECRET: '  ' }),
    ({ message }) => required.every((name) => message.includes(`${name} is not set`)),
  );
});

const WRONG = [
  ['DATABASE_URL', 'mysql://root:hunter2@db'],
  ['PUBLIC_URL', 'http://refunds.example'],
  ['PUBLIC_URL', 'https://refunds.example/api'],
  ['MOBILE_KEY_URL', 'autenticacao.example'],
  ['TOKEN_SECRET', 'hunter2'],
  ['TOKEN_SECRET', 'x'.repeat(40)],
  ['OPERATOR_TOKENS', `ana:${LONG},rui:hunter2`],
  ['OPERATOR_TOKENS', `ana:${LONG},rui:${LONG}`],
  ['OPERATOR_TOKENS', LONG],
  ['PORT', '70000'],
  ['PROCESSES', '1.5'],
  ['TIME_ZONE', 'Lisboa'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['RATE_LIMIT_PER_HOLDER', 'off'],
];

for (const [name, text] of WRONG) {
  test(`${name}=${text} is refused by name, without repeating it`, () =>
    assert.throws(
      () => settingsWith({ [name]: text }),
      ({ message }) =>
        message.includes(`${name} `) && !message.includes(text) && !message.includes('hunter2'),
    ));
}

test('settings are taken as people type them', () => {
  const { operators, signIn, trustProxy } = settingsWith({
    OPERATOR_TOKENS: ` Ana Sá : ${LONG} , rui:${LONG}:x,`,
    PUBLIC_URL: 'https://Refunds.example/ ',
    TRUST_PROXY: 'loopback, 10.0.0.0/24',
  });
  assert.deepEqual(operators, [
    { name: 'Ana Sá', token: LONG },
    { name: 'rui', token: `${LONG}:x` },
  ]);
  assert.equal(signIn.originOf(), 'https://refunds.example');
  assert.deepEqual(trustProxy, ['loopback', '10.0.0.0/24']);
});

test('only the demo takes a short operator token', () => {
  assert.deepEqual(readDemoSettings({ OPERATOR_TOKENS: 'ana:a' }).operators, [{ name: 'ana', token: 'a' }]);
});

test('an object store needs its address, bucket and keys together', () => {
  const partial = serveEnv('postgres://db.example/refunds', { S3_BUCKET: 'My files' });
  assert.throws(
    () => readServeSettings(partial),
    /S3_URL is not set\s+S3_BUCKET must be[^]*S3_SECRET_KEY is not set/,
  );
});
