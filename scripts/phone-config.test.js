import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { SIGN_IN_RETURNS } from '../rules/signIn.js';
import { temporaryFolder } from '../server/testing/folders.js';
import { MOBILE_DIR, resolveInApp } from './expo.js';
import { ROOT } from './support/run.js';

const LIBRARIES = join(ROOT, 'node_modules');
const SETTINGS = { GOOGLE_MAPS_API_KEY: 'maps-key', EXPO_PUBLIC_API_URL: 'https://deals.example.com' };
const IOS_REASONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Runs Expo's command line on a copy of the app's config, since some commands write projects. */
function expoInCopy(command, settings) {
  const folder = temporaryFolder();
  for (const name of ['app.config.js', 'package.json', 'assets'])
    cpSync(join(MOBILE_DIR, name), join(folder, name), { recursive: true });
  symlinkSync(LIBRARIES, join(folder, 'node_modules'), 'junction');
  const env = { ...process.env, ...SETTINGS, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const args = [resolveInApp('expo/bin/cli'), ...command.split(' ')];
  return { folder, ...spawnSync(process.execPath, args, { cwd: folder, env, encoding: 'utf8' }) };
}

/** What the libraries' own manifests add when Android builds the app. Expo's config leaves these out. */
function permissionsOfLibraries() {
  const within = (folder) => readdirSync(folder).map((name) => join(folder, name));
  return within(LIBRARIES)
    .flatMap((folder) => (/@[^/\\]+$/.test(folder) ? within(folder) : folder))
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]+:name="(.+?)"/g)])
    .map(([, name]) => name);
}

const config = JSON.parse(expoInCopy('config --type introspect --json').stdout);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;
const androidLinks = application.activity[0]['intent-filter'].flatMap(({ data = [] }) =>
  data.map(({ $ }) => Object.values($).join(' ')),
);

test('iOS gives reasons only for location in use, the camera and photos, each in both languages', () => {
  const reasons = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(reasons.sort(), IOS_REASONS);
  assert.deepEqual(infoPlist.UIBackgroundModes.sort(), ['fetch', 'processing']);
  for (const key of IOS_REASONS) {
    assert.equal(infoPlist[key], config.locales.en.ios[key]);
    assert.match(config.locales.tr.ios[key], /[çğışü]/);
  }
});

test("with its libraries' manifests, Android asks only for location in use, the camera and notifications", () => {
  const nameOf = ({ $ }) => $['android:name'];
  const declared = manifest['uses-permission'];
  const removed = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const merged = [...new Set([...declared.map(nameOf), ...permissionsOfLibraries()])]
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''));

  const asked = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'POST_NOTIFICATIONS'];
  const givenUnasked = [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ];
  assert.deepEqual(merged.sort(), [...asked, ...givenUnasked].sort());
});

test('the app has its name in both languages', () => {
  const names = Object.values(config.locales).map(({ ios, android }) => [
    ios.CFBundleDisplayName,
    android.app_name,
  ]);
  assert.deepEqual(names, [
    ['Cafe Deals', 'Cafe Deals'],
    ['Kafe Fırsatları', 'Kafe Fırsatları'],
  ]);
});

test("both phones hand the app its own scheme, which sign-in returns by, and the server's shared links", () => {
  const scheme = new URL(SIGN_IN_RETURNS.phone).protocol.slice(0, -1);
  assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes(scheme));
  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], ['applinks:deals.example.com']);
  assert.deepEqual(androidLinks, [
    scheme,
    'https deals.example.com /deal/',
    'https deals.example.com /cafe/',
  ]);
});

test("the store's icon is opaque, and each picture that the phone masks or tints has a clear ground", async () => {
  const optionsOf = (plugin) => config.plugins.find(([name]) => name === plugin)[1];
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  const splash = optionsOf('expo-splash-screen');
  const picture = (path) => sharp(join(MOBILE_DIR, path));

  const { width, height, hasAlpha } = await picture(config.icon).metadata();
  assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);
  const layers = [
    foregroundImage,
    monochromeImage,
    optionsOf('expo-notifications').icon,
    splash.image,
    splash.dark.image,
  ];
  for (const path of layers) assert.equal((await picture(path).stats()).isOpaque, false, path);
});

test("Android's Maps key comes from the environment", () => {
  const key = application['meta-data'].find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  );
  assert.equal(key.$['android:value'], 'maps-key');
});

for (const [command, missing] of [
  ['prebuild --no-install', 'GOOGLE_MAPS_API_KEY'],
  ['prebuild --no-install -p android', 'GOOGLE_MAPS_API_KEY'],
  ['prebuild --no-install -p ios', 'EXPO_PUBLIC_API_URL'],
]) {
  test(`\`expo ${command}\` without ${missing} names it, and writes no project`, () => {
    const { status, stderr, folder } = expoInCopy(command, { [missing]: '' });
    assert.equal(status, 1);
    assert.match(stderr, new RegExp(`Set ${missing}`));
    assert.deepEqual(
      ['ios', 'android'].filter((name) => existsSync(join(folder, name))),
      [],
    );
  });
}

// Only the config is run: Expo's own command would go on to look for a phone.
test('`run:android` needs the key too', () => {
  const env = { ...SETTINGS, GOOGLE_MAPS_API_KEY: '' };
  const { stderr } = spawnSync(process.execPath, [join(MOBILE_DIR, 'app.config.js'), 'run:android'], { env });
  assert.match(String(stderr), /Error: Set GOOGLE_MAPS_API_KEY/);
});

test('the iOS project is written with no Maps key', { skip: process.platform === 'win32' }, () => {
  const { status, stderr, folder } = expoInCopy('prebuild --no-install --platform=ios', {
    GOOGLE_MAPS_API_KEY: '',
  });
  assert.equal(status, 0, stderr);
  const turkish = readFileSync(join(folder, 'ios/CafeDeals/Supporting/tr.lproj/InfoPlist.strings'), 'utf8');
  assert.match(turkish, /NSCameraUsageDescription = "Kamera/);
});
