import { once } from 'node:events';
import { connect, createServer } from 'node:net';

// Longer than any call's headers, so that its last byte is in a body.
const LARGE_CHUNK_BYTES = 10_000;

/** A loopback relay to a test's own service at `target`. Its `url` is that address, by way of the relay. */
export async function startRelay(target) {
  const { hostname, port } = new URL(target);
  const sockets = new Set();
  let state = 'up';

  function keep(socket) {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  const listener = createServer({ noDelay: true }, (near) => {
    keep(near);
    if (state === 'cut') return near.destroy();
    if (state === 'silent') return;
    near.on('data', (chunk) => {
      if (state === 'damaging' && chunk.length > LARGE_CHUNK_BYTES) chunk[chunk.length - 1] ^= 1;
    });
    const far = keep(connect({ port, host: hostname, noDelay: true }));
    near.pipe(far).pipe(near);
    far.on('error', () => near.destroy());
    near.on('error', () => far.destroy());
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${listener.address().port}` }).href,
    /** Drops its connections, and refuses new ones. */
    cut,
    /** Its connections stay open and pass nothing ever again. Neither do new ones, until `restore`. */
    silence() {
      state = 'silent';
      for (const socket of sockets)
        socket
          .unpipe()
          .removeAllListeners('error')
          .on('error', () => {})
          .pause();
    },
    /** Flips a bit in each large chunk on its way to the service. */
    damage: () => (state = 'damaging'),
    restore: () => (state = 'up'),
    close: () => (cut(), listener.close()),
  };
}
