// The real `beneficiary demo`, as a process of its own. BENEFICIARY_CLI names an installed copy to run instead.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { launch } from '../../backend/src/testing/processes.js';

/** Everything that it writes goes into `folder`. */
export async function startDemoProcess(folder, { port = 0 } = {}) {
  const operatorToken = randomUUID();
  const demo = launch(
    ['demo', '--port', String(port), '--data', join(folder, 'data')],
    { OPERATOR_TOKENS: `tests:${operatorToken}`, BENEFICIARY_HOME: folder },
    process.env.BENEFICIARY_CLI,
  );
  return { url: await demo.ready(), operatorToken, stop: demo.stop, kill: demo.kill };
}
