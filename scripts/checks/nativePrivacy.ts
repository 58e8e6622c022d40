import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import mobile from '../../apps/mobile/package.json';
import { filesIn } from '../build/stale';
import { EXPO_ENV, ROOT } from '../setup.mjs';
import { scratchFolder } from './scratch';

// Reads the native projects that Expo generates and the libraries that it links. It cannot see what
// Gradle and CocoaPods go on to download.

const TRACKERS =
  /analytics|admob|mobile-ads|services-ads|advertising|adjust|amplitude|applovin|appsflyer|appcenter|braze|bugsnag|crashlytics|datadog|expo-insights|expo-observe|fbsdk|facebook\.android|firebase|fullstory|logrocket|mixpanel|mlkit|services-code-scanner|newrelic|onesignal|posthog|@segment\/|sentry|smartlook|tracking-transparency|unity-ads/i;

/** Native libraries that are named in a build file, and what keeps each one out or asleep. */
const HELD_BACK = [
  /^expo-camera: add\(barcodeDependencyConfiguration/, // compile-only while the scanner is off
  /^expo-dev-launcher: debugOnly/, // development builds only
  /^expo-notifications: .*firebase-messaging/, // never started
];

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE', // sending queued entries when the connection returns
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED', // expo-notifications keeps local notices across a restart
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE', // taking a photo, up to Android 9
].map((name) => `android.permission.${name}`);

// The local network is for development builds.
const IOS_PERMISSIONS = ['NSCamera', 'NSLocalNetwork', 'NSPhotoLibrary'];

const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');
const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? match[0]);
const expo = (cwd: string, program: string, args: string): string =>
  execFileSync(join(ROOT, 'node_modules/.bin', program), args.split(' '), {
    cwd,
    env: { ...process.env, ...EXPO_ENV, CI: '1' },
    encoding: 'utf8',
  });

/** In a copy, since prebuild edits the project. */
function generateProjects(): string {
  const copy = scratchFolder();
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets/brand']) {
    cpSync(join(ROOT, 'apps/mobile', name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  expo(copy, 'expo', 'prebuild --no-install');
  return copy;
}

/** Each linked package's name and folder. */
function linkedLibraries(): [string, string][] {
  const ask = (args: string): Record<string, never> =>
    JSON.parse(expo(join(ROOT, 'apps/mobile'), 'expo-modules-autolinking', `${args} --json`));
  return ['android', 'ios'].flatMap((platform) =>
    Object.entries<{ path?: string; root?: string }>({
      ...ask(`search --platform ${platform}`),
      ...(ask(`react-native-config --platform ${platform}`).dependencies ?? {}),
    }).map(([name, { path, root }]): [string, string] => [name, path ?? root ?? '']),
  );
}

const packages = Object.keys(JSON.parse(read(ROOT, 'package-lock.json')).packages);
assert.deepEqual(
  packages.filter((path) => TRACKERS.test(path)),
  [],
  'A package that tracks or advertises',
);

const libraries = linkedLibraries();
assert(libraries.some(([name, folder]) => name === 'expo-camera' && existsSync(folder)));
const libraryFiles = (pattern: RegExp): [string, string][] =>
  libraries.flatMap(([name, folder]) =>
    filesIn(folder, /^(node_modules|build|src|cpp|libs)$/)
      .concat(join(folder, 'android/src/main/AndroidManifest.xml'))
      .filter((file) => pattern.test(file) && existsSync(file))
      .map((file): [string, string] => [name, read(file)]),
  );
const nativeTrackers = libraryFiles(/\.(gradle|gradle\.kts|podspec)$/)
  .flatMap(([name, text]) => text.split('\n').map((line) => `${name}: ${line.trim()}`))
  .filter((line) => TRACKERS.test(line) && !/^\S+ (\/\/|#)/.test(line))
  .filter((line) => !HELD_BACK.some((known) => known.test(line)));
assert.deepEqual(nativeTrackers, [], 'A native library that tracks or advertises');

const project = generateProjects();
const manifest = read(project, 'android/app/src/main/AndroidManifest.xml');
assert.match(manifest, /android:allowBackup="false"/, 'Cloud backup must be off');
assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/, 'Release builds must use https');
assert.match(manifest, /"firebase_messaging_auto_init_enabled" android:value="false"/);
assert(
  !existsSync(join(project, 'android/app/google-services.json')),
  'Firebase must have no account',
);
assert.match(
  read(project, 'android/gradle.properties'),
  /^expo\.camera\.barcode-scanner-enabled=false/m,
  'ML Kit must be off',
);
assert(
  mobile.expo.autolinking.android.buildFromSource.includes('expo-camera'),
  'The prebuilt expo-camera links ML Kit',
);

const PERMISSION = /<uses-permission[^>]*android:name="([^"]+)"/g;
const removed = captures(
  manifest,
  /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g,
);
const asked = [manifest, ...libraryFiles(/main\/AndroidManifest\.xml$/).map(([, text]) => text)]
  .flatMap((text) => captures(text, PERMISSION))
  .filter((name) => !removed.includes(name));
assert.deepEqual([...new Set(asked)].sort(), ANDROID_PERMISSIONS, 'Android permissions');

const iosFile = (ending: string): string =>
  read(filesIn(join(project, 'ios')).find((file) => file.endsWith(ending)) ?? ending);
const info = iosFile('/Info.plist');
assert.deepEqual(captures(info, /<key>(\w+)UsageDescription</g).sort(), IOS_PERMISSIONS);
assert.doesNotMatch(info, /NSAllowsArbitraryLoads<\/key>\s*<true|UIBackgroundModes|SKAdNetwork/);
assert.deepEqual(captures(iosFile('.entitlements'), /<key>(.+?)</g), [
  'com.apple.developer.applesignin',
]);

console.log('ok The native projects hold no tracker, cloud backup or unused permission');
