// Runs `expo prebuild` on a copy of the app and asserts on the generated projects. It needs no platform SDK.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { copyProject, listAndroidPermissions, listLinkedLibraries, readPropertyList, runPrebuild } from './prebuild';

const APPLICATION_ID = 'org.example.prebuild';
const HOST = 'tabletennis.example';
const BUILD_NUMBER = '42';

/** Each permission that the app may request, with the feature that uses it. */
const ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: 'Discover',
  ACCESS_FINE_LOCATION: 'Bluetooth scanning before Android 12',
  ACCESS_NETWORK_STATE: 'The offline banner',
  BLUETOOTH: 'Buttons before Android 12',
  BLUETOOTH_ADMIN: 'Buttons before Android 12',
  BLUETOOTH_CONNECT: 'Buttons',
  BLUETOOTH_SCAN: 'Buttons',
  CAMERA: 'QR codes',
  CHANGE_NETWORK_STATE: 'The scoring service',
  FOREGROUND_SERVICE: 'The scoring service',
  FOREGROUND_SERVICE_CONNECTED_DEVICE: 'The scoring service',
  INTERNET: 'The API',
  POST_NOTIFICATIONS: 'Push',
  VIBRATE: 'Haptics',
  WAKE_LOCK: 'The scoring service',
  'com.android.vending.BILLING': 'Subscriptions',
};
const IOS_USAGE_DESCRIPTIONS = {
  NSBluetoothAlwaysUsageDescription: 'Buttons',
  NSCameraUsageDescription: 'QR codes',
  NSLocalNetworkUsageDescription: 'The development client, which removes it from release builds',
  NSLocationWhenInUseUsageDescription: 'Discover',
  NSMotionUsageDescription:
    'Never requested, but App Store Connect requires it because expo-location links Core Motion',
  NSPhotoLibraryAddUsageDescription: 'Saving a result picture from the share sheet',
};

const projectDirectory = copyProject();
process.on('exit', () => rmSync(projectDirectory, { recursive: true }));
runPrebuild(projectDirectory, {
  APPLICATION_ID,
  APPLE_TEAM_ID: 'TEAM123456',
  EAS_BUILD_IOS_BUILD_NUMBER: BUILD_NUMBER,
  EXPO_PUBLIC_API_URL: `https://${HOST}`,
});

const resolveFile = (file: string): string => path.join(projectDirectory, file);
const phoneInfo = readPropertyList(resolveFile('ios/TableTennis/Info.plist'));
const androidLibraries = listLinkedLibraries(projectDirectory, 'android');
const iosLibraries = listLinkedLibraries(projectDirectory, 'ios');

function assertFileIncludes(file: string, expectedTexts: string[]): void {
  const content = readFileSync(resolveFile(file), 'utf8');
  for (const text of expectedTexts) assert.ok(content.includes(text), `${file} does not include ${text}`);
}

void test('the Xcode project embeds the watch app as the companion of the phone app', () => {
  assertFileIncludes('ios/TableTennis.xcodeproj/project.pbxproj', [
    'TableTennisWatch.app in Embed Watch Content',
    'SDKROOT = watchos;',
    `PRODUCT_BUNDLE_IDENTIFIER = ${APPLICATION_ID}.watchkitapp;`,
    `INFOPLIST_KEY_WKCompanionAppBundleIdentifier = ${APPLICATION_ID};`,
  ]);
});

void test('the watch app has the build number of the phone app', () => {
  assert.equal(phoneInfo.CFBundleVersion, BUILD_NUMBER);
  const project = readFileSync(resolveFile('ios/TableTennis.xcodeproj/project.pbxproj'), 'utf8');
  const watchBuildNumbers = project.matchAll(/CURRENT_PROJECT_VERSION = "?(\d+)"?;[^}]*SDKROOT = watchos;/g);
  assert.deepEqual(new Set(Array.from(watchBuildNumbers, (match) => match[1])), new Set([BUILD_NUMBER]));
});

void test('the iOS app loads its JavaScript at launch, since a launch in the background connects no scene', () => {
  assertFileIncludes('ios/TableTennis/AppDelegate.swift', ['factory.startReactNative(']);
});

void test('the watch app has an icon', () => {
  assert.ok(existsSync(resolveFile('targets/watch/Assets.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png')));
});

void test('both watch apps have the display font', () => {
  assert.ok(existsSync(resolveFile('targets/watch/BarlowCondensed-Bold.ttf')));
  assert.ok(existsSync(resolveFile('wear/src/main/res/font/barlow_condensed_bold.ttf')));
});

void test('the watch app is entitled to HealthKit only', () => {
  const entitlements = readPropertyList(resolveFile('ios/.targets/TableTennisWatch/generated.entitlements'));
  assert.deepEqual(entitlements, { 'com.apple.developer.healthkit': true });
});

void test('the watch app runs in the background during a workout', () => {
  assert.deepEqual(readPropertyList(resolveFile('targets/watch/Info.plist')).WKBackgroundModes, ['workout-processing']);
});

void test('the iOS app is entitled to push, Sign in with Apple and app links only', () => {
  assert.deepEqual(readPropertyList(resolveFile('ios/TableTennis/TableTennis.entitlements')), {
    'aps-environment': 'development',
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': [`applinks:${HOST}`],
  });
});

void test('the iOS app runs in the background for buttons and the spoken score only', () => {
  assert.ok(Array.isArray(phoneInfo.UIBackgroundModes), 'Info.plist has no UIBackgroundModes');
  assert.deepEqual(new Set(phoneInfo.UIBackgroundModes), new Set(['audio', 'bluetooth-central']));
});

void test('the iOS app describes only the permissions in use', () => {
  const keys = Object.keys(phoneInfo).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), Object.keys(IOS_USAGE_DESCRIPTIONS));
});

void test('the Android app and its libraries request only the permissions in use', async () => {
  const directories = [
    resolveFile('android/app'),
    ...androidLibraries.flatMap((library) => library.androidDirectories),
  ];
  assert.deepEqual(await listAndroidPermissions(directories), Object.keys(ANDROID_PERMISSIONS));
});

void test('the Android app declares the scoring service as a connected-device service', () => {
  assertFileIncludes('android/app/src/main/AndroidManifest.xml', [
    'backgroundscoring.ScoringService" android:exported="false" android:foregroundServiceType="connectedDevice"',
  ]);
});

void test('the Gradle project includes the Wear OS app', () => {
  assertFileIncludes('android/settings.gradle', ["include ':wear'", "new File(rootDir, '../wear')"]);
});

void test('each platform links its own watch bridge and the background module', () => {
  const bridgeNames = ['background-scoring', 'react-native-watch-connectivity', 'wear-link'];
  const [androidNames, iosNames] = [androidLibraries, iosLibraries].map((libraries) =>
    bridgeNames.filter((name) => libraries.some((library) => library.name === name)),
  );
  assert.deepEqual(androidNames, ['background-scoring', 'wear-link']);
  assert.deepEqual(iosNames, ['background-scoring', 'react-native-watch-connectivity']);
});
