// The `demo` and `serve` commands as real processes, for tests and drills.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { CLI_PATH } from './runCli.js';
import { OPERATOR, TOKEN_SECRET } from './testApp.js';

const KEPT_OUTPUT = 1_000_000;
const READY_AT = /(?:ready at |"url":")(http:\/\/[\d.]+:\d+)/;

/** A complete environment for `serve`. Nobody signs in through its key provider. */
export const serveEnv = (databaseUrl, env) => ({
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: 'https://refunds.example',
  TOKEN_SECRET,
  OPERATOR_TOKENS: `${OPERATOR.name}:${OPERATOR.token}`,
  MOBILE_KEY_URL: 'https://key.example',
  MOBILE_KEY_CLIENT_ID: 'test',
  PORT: '0',
  PROCESSES: '1',
  ...env,
});

/** Starts the executable in a process group of its own. `ready()` resolves to its address. */
export function launch(args, env, executable = CLI_PATH) {
  const child = spawn(process.execPath, [executable, ...args], {
    env: { ...process.env, ...env },
    detached: true,
  });
  const ended = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      if (output.length > 2 * KEPT_OUTPUT) output = output.slice(-KEPT_OUTPUT);
    });
  }

  const printed = (pattern) =>
    new Promise((resolve, reject) => {
      function look() {
        const match = pattern.exec(output);
        if (!match) return;
        child.stdout.off('data', look);
        resolve(match);
      }
      child.stdout.on('data', look);
      look();
      ended.then((code) => reject(new Error(`It ended with ${code}:\n${output}`)));
    });

  function killGroup() {
    if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, 'SIGKILL');
    return ended;
  }
  process.on('exit', killGroup);
  ended.then(() => process.off('exit', killGroup));

  return {
    pid: child.pid,
    ended,
    printed,
    output: () => output,
    ready: async () => (await printed(READY_AT))[1],
    /** `kill -9` of the command and its workers. */
    kill: killGroup,
    /** Asks it to stop → its exit code. */
    stop: () => (child.kill('SIGTERM'), ended),
  };
}
