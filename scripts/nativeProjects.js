// Generates the Android and iOS projects, and checks what they ask of the phone. It needs no phone SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { APP_FOLDER, EXPO, EXPO_ENV, ROOT, runNode } from './run.js';

// A copy, since prebuild rewrites package.json and would replace a developer's own projects.
const PROJECT = join(ROOT, '.cache/native-projects');
const INPUTS = ['app.config.js', 'package.json', 'assets', 'i18n', 'plugins'];
const MAPS_KEY = 'made-up-maps-key';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PURPOSES = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const read = (...path) => readFileSync(join(...path), 'utf8');
const readIos = (name) => read(PROJECT, 'ios/Beneficiary', name);
const parsePlist = (text) => plist.default.parse(text);
const sortedSet = (values) => [...new Set(values)].sort();

function generate() {
  rmSync(PROJECT, { recursive: true, force: true });
  for (const input of INPUTS) cpSync(join(APP_FOLDER, input), join(PROJECT, input), { recursive: true });
  // With the keys, the maps plugin edits the app delegate too.
  const keys = { EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: MAPS_KEY, EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: MAPS_KEY };
  runNode([EXPO, 'prebuild', '--no-install'], { cwd: PROJECT, env: { ...EXPO_ENV, ...keys, CI: '1' } });
}

/** The folders of the packages whose native code a build links. */
function linkedPackages() {
  const autolinking = (command) =>
    JSON.parse(
      execFileSync(process.execPath, [join(EXPO, '../autolinking'), command, '-p', 'android', '--json'], {
        cwd: APP_FOLDER,
      }),
    );
  const { dependencies, reactNativePath } = autolinking('react-native-config');
  return sortedSet([
    reactNativePath,
    ...Object.values(dependencies).map(({ root }) => root),
    ...Object.values(autolinking('search')).map(({ path }) => path),
  ]);
}

function checkAndroid(packages) {
  const manifest = read(PROJECT, 'android/app/src/main/AndroidManifest.xml');
  // Gradle merges in each library's manifest, less what ours removes.
  const libraries = packages.map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'));
  const merged = [manifest, ...libraries.filter(existsSync).map((path) => read(path))].join('');
  const tags = merged.match(/<uses-permission[^>]+>/g);
  const nameOf = (tag) => /android:name="[^"]*\.(\w+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = tags.map(nameOf).filter((name) => !removed.includes(name));
  assert.deepEqual(sortedSet(asked), ANDROID_PERMISSIONS);

  assert.match(manifest, /android:scheme="beneficiary"/);
  assert.match(manifest, /android:launchMode="singleTask"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
  assert.match(manifest, /android:enableOnBackInvokedCallback="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.ok(manifest.includes(MAPS_KEY));
}

function checkIosLaunch(info) {
  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  const delegate = readIos('AppDelegate.swift');
  assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/);
  const [, launch] = /didFinishLaunchingWithOptions launchOptions(.*?)return super\.application/s.exec(
    delegate,
  );
  assert.ok(launch.includes(`GMSServices.provideAPIKey("${MAPS_KEY}")`));
  assert.match(launch, /isExcludedFromBackup = true/);
  // AsyncStorage stays out of backups unless this key says otherwise.
  assert.notEqual(info.RCTAsyncStorageExcludeFromBackup, false);
}

function checkIosPermissions(info) {
  const purposes = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(purposes.sort(), IOS_PURPOSES);
  const translated = readIos('Supporting/pt.lproj/InfoPlist.strings').match(/\w+UsageDescription/g);
  assert.deepEqual(translated.sort(), IOS_PURPOSES);
  assert.ok(info.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('beneficiary')));
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
}

function checkPrivacyManifest(packages) {
  const apisOf = ({ NSPrivacyAccessedAPITypes = [] }) =>
    NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType);
  const libraries = packages.flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((path) => path.endsWith('.xcprivacy'))
      .map((path) => parsePlist(read(folder, path))),
  );
  const ours = parsePlist(readIos('PrivacyInfo.xcprivacy'));
  assert.deepEqual(sortedSet(apisOf(ours)), sortedSet(libraries.flatMap(apisOf)));
  assert.equal(ours.NSPrivacyTracking, false);
  const collected = ours.NSPrivacyCollectedDataTypes.map((data) => data.NSPrivacyCollectedDataType);
  assert.ok(collected.includes('NSPrivacyCollectedDataTypeHealth'));
  assert.match(
    read(PROJECT, 'ios/Beneficiary.xcodeproj/project.pbxproj'),
    /PrivacyInfo.xcprivacy in Resources/,
  );
}

export function checkNativeProjects() {
  generate();
  const packages = linkedPackages();
  const info = parsePlist(readIos('Info.plist'));
  checkAndroid(packages);
  checkIosLaunch(info);
  checkIosPermissions(info);
  checkPrivacyManifest(packages);
  console.log('Launch, link scheme, permissions, backups and the privacy manifest are as intended');
}
