import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { LANGUAGES } from '@table-tennis/contract';
import { describe, expect, test } from 'vitest';
import { EXPO_ENVIRONMENT } from '../../scripts/expo';

const RELEASE_VARIABLES = {
  EAS_BUILD_PROFILE: 'production',
  APPLICATION_ID: 'org.example.app',
  EXPO_PUBLIC_API_URL: 'https://tt.example.org/',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
};

/** Runs every config plugin with only `variables` set, and returns the native files that a prebuild would write. */
async function introspectConfig(variables) {
  const { stdout } = await promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: import.meta.dirname,
    env: { PATH: process.env.PATH, HOME: process.env.HOME, EXPO_NO_DOTENV: '1', ...EXPO_ENVIRONMENT, ...variables },
  });
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  return { ...ios, manifest: android.manifest.manifest };
}

const [defaultConfig, releaseConfig] = await Promise.all([introspectConfig({}), introspectConfig(RELEASE_VARIABLES)]);

function listPermissionKeys(plist) {
  // expo-dev-client adds the local network text, and a build phase of its own removes it from release builds.
  return Object.keys(plist)
    .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
    .sort();
}

test.each(LANGUAGES)(
  'without environment variables, the iOS permissions are exactly those with a text in %s',
  (language) => {
    const texts = JSON.parse(readFileSync(new URL(`locales/${language}.json`, import.meta.url), 'utf8'));

    expect(listPermissionKeys(defaultConfig.infoPlist)).toEqual(listPermissionKeys(texts.ios));
  },
);

describe('a release', () => {
  const [application] = releaseConfig.manifest.application;

  test("opens the API host's links on iOS", () => {
    expect(releaseConfig.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:tt.example.org']);
  });

  test("opens the API host's table, profile and club links on Android", () => {
    const linkFilter = application.activity[0]['intent-filter'].find((filter) => filter.$?.['android:autoVerify']);

    expect(linkFilter.data.map(({ $: link }) => link['android:host'] + link['android:pathPrefix'])).toEqual([
      'tt.example.org/t/',
      'tt.example.org/p/',
      'tt.example.org/clubs/',
    ]);
  });

  test('registers the URL scheme that Google sign-in returns to', () => {
    expect(releaseConfig.infoPlist.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: ['com.googleusercontent.apps.123-abc'],
    });
  });

  test('has the Google Maps key', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });

  test('is refused without an https API address', async () => {
    await expect(introspectConfig({ ...RELEASE_VARIABLES, EXPO_PUBLIC_API_URL: '' })).rejects.toThrow(
      /EXPO_PUBLIC_API_URL/,
    );
  });
});
