// Exports the Android and iOS bundles, which catches imports that only the web accepts, and checks what they
// hold, and the generated native projects. It needs no phone SDK.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { forPhone } from './expoServer.js';
import { checkNativeProjects } from './nativeProjects.js';
import { ROOT, runExpo, step } from './run.js';

const OUTPUT = join(ROOT, '.cache/phone-bundles');
const MAX_BUNDLE_BYTES = 6_000_000;

function checkBundle(platform) {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  const name = readdirSync(folder).find((file) => !file.endsWith('.map'));
  const { length } = readFileSync(join(folder, name));
  const { sources } = JSON.parse(readFileSync(join(folder, `${name}.map`), 'utf8'));
  const own = sources.filter((source) => !source.includes('node_modules'));
  assert.ok(
    own.some((source) => source.endsWith('apiClient.js')),
    'The source map should list the app',
  );
  assert.deepEqual(
    own.filter((source) => /\/testing\/|\.test\.|\.web\./.test(source)),
    [],
  );
  assert.ok(length <= MAX_BUNDLE_BYTES, `The ${platform} bundle has ${length} bytes`);
  console.log(`${platform}: ${(length / 1e6).toFixed(2)} MB, without the stand-in`);
}

step("Checking how Expo's server starts for a phone");
assert.equal(
  forPhone('Phones on this network can open it at http://192.0.2.1:3000').env.EXPO_OFFLINE,
  undefined,
);

step('Generating the Android and iOS projects');
checkNativeProjects();

step('Exporting the Android and iOS bundles');
// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(['export', '-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', OUTPUT, ...bytecode], {
  EXPO_PUBLIC_BACKEND_URL: 'https://refunds.example.org',
});
['android', 'ios'].forEach(checkBundle);
