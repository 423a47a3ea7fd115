import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { OPERATOR } from './testApp.js';

export const CLI_PATH = fileURLToPath(new URL('../cli/main.js', import.meta.url));

/** Runs the real executable → `{ code, stdout, stderr }`. */
export const runCli = (args, env, typed = '') =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [CLI_PATH, ...args],
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    ).stdin.end(typed);
  });

/** Runs a back-office command against a test app. */
export const runOperatorCli = (server, ...args) =>
  runCli([...args, '--url', server.url, '--token', OPERATOR.token]);
