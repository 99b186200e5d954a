import type { ExpoConfig } from 'expo/config';

const NAVY = '#0A1A4A';
const applicationId = process.env.APPLICATION_ID ?? 'com.example.tabletennis';

const config: ExpoConfig = {
  name: 'Table Tennis',
  slug: 'table-tennis-scoring',
  version: '1.0.0',
  scheme: 'tabletennis',
  platforms: ['ios', 'android'],
  // The app locks itself to portrait at run time, except on Live scoring.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
  android: { package: applicationId },
  plugins: [
    'expo-router',
    ['expo-splash-screen', { backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false }],
    './plugins/withBluetoothButtons',
    './plugins/withBackgroundScoring',
    './plugins/withWatchApps',
  ],
  experiments: { reactCompiler: true },
};

export default config;
