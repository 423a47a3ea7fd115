// Runs the demo, and Expo's server with live reload: for a browser, or with `--lan` for Expo Go on a phone.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { forBrowser, forPhone } from './expoServer.js';
import { APP_FOLDER, EXPO, ROOT, step } from './run.js';

const demoArgs = process.argv.slice(2);
const demo = spawn(process.execPath, ['backend/src/cli/main.js', 'demo', ...demoArgs], {
  cwd: ROOT,
  stdio: ['ignore', 'pipe', 'inherit'],
});
process.on('exit', () => demo.kill());
demo.on('exit', (code) => process.exit(code ?? 1));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

/** What the demo prints as it starts, which has its addresses. */
const welcome = await new Promise((resolve) => {
  const lines = [];
  createInterface(demo.stdout).on('line', (line) => {
    console.log(line);
    lines.push(line);
    if (line.includes('Ctrl-C')) resolve(lines.join('\n'));
  });
});

const isForPhone = demoArgs.includes('--lan');
const server = isForPhone ? forPhone(welcome) : forBrowser(welcome);
if (!server) {
  console.error('This computer has no address on a local network, so a phone cannot reach it.');
  process.exit(1);
}
step(
  isForPhone
    ? 'For an iPhone, first run `npx expo login` with the account that Expo Go is signed in to'
    : "For live reload, open Expo's address below, not the demo's",
);

const expo = spawn(process.execPath, [EXPO, 'start', ...server.args], {
  cwd: APP_FOLDER,
  stdio: 'inherit',
  env: { ...process.env, ...server.env },
});
process.on('exit', () => expo.kill());
await once(expo, 'exit');
process.exit();
