// Serves the demo and the app to a phone on the local network, where Expo Go opens it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { APP_FOLDER, EXPO, EXPO_ENV, ROOT } from './run.js';

const demo = spawn(process.execPath, ['backend/src/cli/main.js', 'demo', '--lan', ...process.argv.slice(2)], {
  cwd: ROOT,
  stdio: ['ignore', 'pipe', 'inherit'],
});
process.on('exit', () => demo.kill());
demo.on('exit', (code) => process.exit(code ?? 1));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

/** The address that the demo says it has on the network, once it has said all it has to say. */
function demoAddress() {
  const lines = [];
  return new Promise((resolve) => {
    createInterface(demo.stdout).on('line', (line) => {
      console.log(line);
      lines.push(line);
      if (line.includes('Ctrl-C')) resolve(/network can open it at (\S+)/.exec(lines.join('\n'))?.[1]);
    });
  });
}

const backendUrl = await demoAddress();
if (!backendUrl) {
  console.error('This computer has no address on a local network, so a phone cannot reach it.');
  process.exit(1);
}

const expo = spawn(process.execPath, [EXPO, 'start', '--go'], {
  cwd: APP_FOLDER,
  stdio: 'inherit',
  env: {
    ...process.env,
    ...EXPO_ENV,
    EXPO_PUBLIC_BACKEND_URL: backendUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: new URL(backendUrl).hostname,
  },
});
process.on('exit', () => expo.kill());
await once(expo, 'exit');
process.exit();
