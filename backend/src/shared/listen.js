import { setTimeout as pause } from 'node:timers/promises';

const DRAIN_MS = 20_000;
const CLOSE_MS = 3000;
const IDLE_CHECK_MS = 100;

/** Serves `app` → `{ port, stop }`. Stopping lets the requests under way finish, then closes `db`. */
export async function listen(app, db, { host, port }) {
  async function stop() {
    app.log.info('stopping');
    // A kept-alive connection would otherwise stay open after its last reply.
    const closingIdle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
    const givingUp = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
    await app.close();
    clearInterval(closingIdle);
    clearTimeout(givingUp);
    // Work that has outlasted its caller, such as an import, is rolled back when the process ends.
    await Promise.race([db.close(), pause(CLOSE_MS, null, { ref: false })]);
  }

  await app.listen({ host, port }).catch(async (error) => {
    await stop();
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${port} is in use. Choose another.`) : error;
  });
  return { port: app.server.address().port, stop };
}

/** Stops and exits on Ctrl-C or SIGTERM. A terminal and a parent process often both send one, so repeats are ignored. */
export function stopOnSignal(stop) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stop().then(() => process.exit())));
  }
}
