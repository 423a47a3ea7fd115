// Runs the project's tools from its scripts, with nothing but Node itself, since nothing may be installed yet.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP_FOLDER = join(ROOT, 'mobile-app');
export const EXPO = join(ROOT, 'node_modules/expo/bin/cli');
export const PLAYWRIGHT = join(ROOT, 'node_modules/@playwright/test/cli.js');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const step = (text) => console.error(`\n▸ ${text}`);

/** Runs a program in view, and ends this one if it fails. */
export function run(program, args, { cwd = ROOT, env, ...options } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    ...options,
  });
  if (error) console.error(`Could not run ${program}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** The npm that started this script. */
export const runNpm = (args, options) => runNode([process.env.npm_execpath, ...args], options);

/** Expo's progress goes to standard error, since `npm pack` prints its result on standard output. */
export const runExpo = (args, env) =>
  runNode([EXPO, ...args], { cwd: APP_FOLDER, env: { ...EXPO_ENV, ...env }, stdio: ['inherit', 2, 2] });
