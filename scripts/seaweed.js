// A throwaway SeaweedFS on loopback, as the S3-compatible store of the long tests, the drills and the benchmarks.
// `node scripts/seaweed.js COMMAND…` runs a command with TEST_S3_URL pointing at one.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { freePort } from '../backend/src/testing/freePort.js';
import { TEST_STORE_KEYS, createTestBucket } from '../backend/src/testing/testBucket.js';
import { ROOT } from './run.js';

const INSTALL_FOLDER = join(ROOT, '.cache/seaweedfs');
const FROM_CONDA_FORGE = ['--override-channels', '-c', 'conda-forge', 'seaweedfs'];
const START_PATIENCE_MS = 120_000;
const SERVICES = ['master', 'volume', 'filer', 's3'];

/** From the PATH, or else installed from conda-forge. */
function weedProgram() {
  const candidates = [...process.env.PATH.split(delimiter), join(INSTALL_FOLDER, 'bin')].map((folder) =>
    join(folder, 'weed'),
  );
  const found = candidates.find(existsSync);
  if (found) return found;
  try {
    const install = ['create', '-y', '-q', '-p', INSTALL_FOLDER, ...FROM_CONDA_FORGE];
    execFileSync('micromamba', install, { stdio: ['ignore', 2, 2] });
  } catch (cause) {
    throw new Error('SeaweedFS is needed. Put its `weed` on the PATH, or micromamba to install it.', {
      cause,
    });
  }
  return candidates.at(-1);
}

export async function startSeaweed() {
  const program = weedProgram();
  const folder = mkdtempSync(join(tmpdir(), 'beneficiary-seaweed-'));
  const [log, identities] = [join(folder, 'log'), join(folder, 's3.json')];
  const identity = {
    name: 'test',
    credentials: [TEST_STORE_KEYS],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(identities, JSON.stringify({ identities: [identity] }));

  // By default it listens on the machine's own address, on fixed ports, and lets anyone in.
  const flags = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.electionTimeout': '1s',
    'master.volumeSizeLimitMB': 1024,
    'volume.max': 500,
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': identities,
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const service of SERVICES) {
    for (const port of ['port', 'port.grpc']) flags[`${service}.${port}`] = await freePort();
  }
  const url = `http://127.0.0.1:${flags['s3.port']}`;
  let server;

  const args = [
    '-logtostderr',
    'server',
    ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`),
  ];
  // It would otherwise make seven volumes for each bucket.
  const env = { HOME: folder, WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' };

  async function start() {
    const output = openSync(log, 'a');
    server = spawn(program, args, { cwd: folder, env, stdio: ['ignore', output, output] });
    const deadline = Date.now() + START_PATIENCE_MS;
    while (Date.now() < deadline && server.exitCode === null) {
      // For its first 15 seconds, it makes a volume for only one bucket.
      if (
        await createTestBucket(url)
          .then(() => createTestBucket(url))
          .catch(() => null)
      )
        return;
      await pause(250);
    }
    throw new Error(`SeaweedFS did not start:\n${readFileSync(log, 'utf8').slice(-2000)}`);
  }

  process.once('exit', () => {
    server.kill('SIGKILL');
    for (const service of SERVICES) {
      rmSync(`/tmp/seaweedfs-${service}-grpc-${flags[`${service}.port.grpc`]}.sock`, { force: true });
    }
    rmSync(folder, { recursive: true, force: true, maxRetries: 10 });
  });
  await start();
  /** It ends with this process. After `kill`, a `kill -9`, `start` brings it back with its data. */
  return { url, start, kill: () => (server.kill('SIGKILL'), once(server, 'exit')) };
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const [command, ...args] = process.argv.slice(2);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
  const { url } = await startSeaweed();
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, TEST_S3_URL: url } });
  const [code] = await once(child, 'exit');
  process.exit(code ?? 1);
}
