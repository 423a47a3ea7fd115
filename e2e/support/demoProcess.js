// The real `beneficiary demo`, as a process of its own.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../backend/src/cli/main.js', import.meta.url));

/** It runs in `folder`, and keeps its data there. */
export async function startDemoProcess(folder, { port = 0, cli = CLI } = {}) {
  const operatorToken = randomUUID();
  const child = spawn(process.execPath, [cli, 'demo', '--port', String(port)], {
    cwd: folder,
    env: { ...process.env, OPERATOR_TOKENS: `tests:${operatorToken}` },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');

  for await (const line of createInterface(child.stdout)) {
    const url = /ready at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    child.stdout.resume();
    return {
      url,
      operatorToken,
      async stop(signal = 'SIGTERM') {
        child.kill(signal);
        await ended;
      },
    };
  }
  throw new Error('The demo ended before it was ready');
}
