// Exports the Android and iOS bundles, which catches imports that only the web accepts, and checks what they
// hold and what the app asks of the phone. It needs no phone SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_FOLDER, EXPO, EXPO_ENV, ROOT, runExpo, step } from './run.js';

const OUTPUT = join(ROOT, '.cache/phone-bundles');
const MAX_BUNDLE_BYTES = 6_000_000;

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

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

function checkConfig() {
  const printed = execFileSync(process.execPath, [EXPO, 'config', '--type', 'introspect', '--json'], {
    cwd: APP_FOLDER,
    env: { ...process.env, ...EXPO_ENV },
  });
  const { android, ios } = JSON.parse(printed)._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  const granted = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  assert.deepEqual(granted.map(({ $ }) => $['android:name'].split('.').pop()).sort(), ANDROID_PERMISSIONS);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.match(JSON.stringify(application.activity), /"android:scheme":"beneficiary"/);

  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked.sort(), IOS_PERMISSIONS);
  assert.ok(ios.infoPlist.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('beneficiary')));
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  console.log('The link scheme and the permissions are as intended');
}

step('Checking the app config');
checkConfig();

step('Exporting the Android and iOS bundles');
// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(['export', '-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', OUTPUT, ...bytecode], {
  EXPO_PUBLIC_BACKEND_URL: 'https://refunds.example.org',
});
['android', 'ios'].forEach(checkBundle);
