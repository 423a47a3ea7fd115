// Every environment variable that the backend reads: its reader, then its default if it has one.
import { availableParallelism } from 'node:os';
import { DEFAULT_TIME_ZONE } from './clock.js';
import * as read from './settingReaders.js';

export const APP_RETURN_ADDRESS = 'beneficiary://sign-in';

// With the default pool, a node then takes at most 80 of the 100 connections that PostgreSQL allows by default.
const MAX_DEFAULT_PROCESSES = 8;

const callsPerMinute = read.wholeNumber(1, 1_000_000_000);
const logLevel = read.choice(['error', 'warn', 'info']);

const COMMON_VARIABLES = {
  TIME_ZONE: [read.timeZone, DEFAULT_TIME_ZONE],
  DATABASE_POOL_SIZE: [read.wholeNumber(2, 1000), 10],
};

export const SERVE_VARIABLES = {
  DATABASE_URL: [read.databaseUrl],
  PUBLIC_URL: [read.secureOrigin],
  TOKEN_SECRET: [read.secret],
  OPERATOR_TOKENS: [read.operatorsWithSecrets],
  MOBILE_KEY_URL: [read.secureOrigin],
  MOBILE_KEY_CLIENT_ID: [String],
  HOST: [String, '127.0.0.1'],
  PORT: [read.wholeNumber(0, 65_535), 4000],
  PROCESSES: [read.wholeNumber(1, 256), Math.min(availableParallelism(), MAX_DEFAULT_PROCESSES)],
  TRUST_PROXY: [read.proxies, ['loopback']],
  RATE_LIMIT_PER_HOLDER: [callsPerMinute, 600],
  RATE_LIMIT_PER_ADDRESS: [callsPerMinute, 6000],
  LOG_LEVEL: [logLevel, 'info'],
  ...COMMON_VARIABLES,
};

/** Read once any of them is set. Without them, files are kept in the database. */
export const OBJECT_STORE_VARIABLES = {
  S3_URL: [read.secureOrigin],
  S3_BUCKET: [read.bucketName],
  S3_ACCESS_KEY: [String],
  S3_SECRET_KEY: [String],
  S3_REGION: [String, 'us-east-1'],
};

// Scripts and browser tests drive the demo far faster than a person could.
const DEMO_VARIABLES = {
  OPERATOR_TOKENS: [read.operators, []],
  RATE_LIMIT_PER_HOLDER: [callsPerMinute, 1_000_000],
  RATE_LIMIT_PER_ADDRESS: [callsPerMinute, 1_000_000],
  LOG_LEVEL: [logLevel, 'error'],
  ...COMMON_VARIABLES,
};

/** Throws one error that names every variable at fault. */
function readVariables(variables, env) {
  const values = {};
  const faults = [];
  for (const [name, [reader, fallback]] of Object.entries(variables)) {
    const text = env[name]?.trim();
    try {
      values[name] = text ? reader(text) : fallback;
      if (values[name] === undefined) faults.push(`${name} is not set`);
    } catch ({ message }) {
      faults.push(`${name} ${message}`);
    }
  }
  if (faults.length > 0) throw new Error(['These settings need attention:', ...faults].join('\n  '));
  return values;
}

const commonSettings = (values) => ({
  operators: values.OPERATOR_TOKENS,
  timeZone: values.TIME_ZONE,
  poolSize: values.DATABASE_POOL_SIZE,
  logLevel: values.LOG_LEVEL,
  rateLimits: { perHolder: values.RATE_LIMIT_PER_HOLDER, perAddress: values.RATE_LIMIT_PER_ADDRESS },
});

const objectStoreSettings = (values) => ({
  url: values.S3_URL,
  bucket: values.S3_BUCKET,
  region: values.S3_REGION,
  accessKey: values.S3_ACCESS_KEY,
  secretKey: values.S3_SECRET_KEY,
});

/** Where a sign-in goes, where the provider sends it back, and where it may end. */
export const signInSettings = ({ publicUrl, mobileKey }) => ({
  mobileKey,
  originOf: () => publicUrl,
  allowsReturnTo: (address) => address === APP_RETURN_ADDRESS,
});

export function readServeSettings(env) {
  const hasStore = Object.keys(OBJECT_STORE_VARIABLES).some((name) => env[name]?.trim());
  const values = readVariables({ ...SERVE_VARIABLES, ...(hasStore && OBJECT_STORE_VARIABLES) }, env);
  return {
    ...commonSettings(values),
    demo: false,
    databaseUrl: values.DATABASE_URL,
    objectStore: hasStore ? objectStoreSettings(values) : undefined,
    tokenSecret: values.TOKEN_SECRET,
    host: values.HOST,
    port: values.PORT,
    processes: values.PROCESSES,
    trustProxy: values.TRUST_PROXY,
    signIn: signInSettings({
      publicUrl: values.PUBLIC_URL,
      mobileKey: { url: values.MOBILE_KEY_URL, clientId: values.MOBILE_KEY_CLIENT_ID },
    }),
  };
}

export const readDemoSettings = (env) => ({
  ...commonSettings(readVariables(DEMO_VARIABLES, env)),
  demo: true,
});
