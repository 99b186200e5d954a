import type { ExpoConfig } from 'expo/config';
import englishTexts from './locales/en.json';

const NAVY = '#0A1A4A';
const ORANGE = '#FF8A1F';
const LANGUAGES = ['en', 'de', 'fr', 'it', 'es'];
/** Table codes, player profiles and club invitations. The server's app-link files list the same paths. */
const LINK_PATH_PREFIXES = ['/t/', '/p/', '/clubs/'];

/** Libraries or the project template declare these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.gms.permission.AD_ID',
];

function readVariable(name: string): string | undefined {
  const value: unknown = process.env[name];
  return typeof value === 'string' && value !== '' ? value : undefined;
}

const apiUrl = readVariable('EXPO_PUBLIC_API_URL');
// Both platforms verify app links over HTTPS only.
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];
const configuredApplicationId = readVariable('APPLICATION_ID');
if (readVariable('EAS_BUILD_PROFILE')?.startsWith('production') && (linkHosts.length === 0 || !configuredApplicationId))
  throw new Error('The production profile needs APPLICATION_ID and an https URL in EXPO_PUBLIC_API_URL');

const applicationId = configuredApplicationId ?? 'com.example.tabletennis';
const googleIosUrlScheme = readVariable('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID')?.split('.').reverse().join('.');
const googleSignInPlugins: [string, object][] =
  googleIosUrlScheme === undefined
    ? []
    : [['@react-native-google-signin/google-signin', { iosUrlScheme: googleIosUrlScheme }]];

const config: ExpoConfig = {
  name: 'Table Tennis',
  slug: 'table-tennis-scoring',
  version: '1.0.0',
  scheme: 'tabletennis',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  // The app locks itself to portrait at run time, except on Live scoring.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./locales/${language}.json`])),
  ios: {
    bundleIdentifier: applicationId,
    // EAS writes its build number only into the phone app. The watch app reads this one, and Apple requires both to match.
    buildNumber: readVariable('EAS_BUILD_IOS_BUILD_NUMBER'),
    appleTeamId: readVariable('APPLE_TEAM_ID'),
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishTexts.ios, NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: applicationId,
    googleServicesFile: readVariable('GOOGLE_SERVICES_JSON'),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    'expo-asset',
    'expo-font',
    'expo-iap',
    'expo-sqlite',
    'expo-status-bar',
    '@react-native-community/datetimepicker',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    // The library links Core Motion, so App Store Connect rejects a build without NSMotionUsageDescription.
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ORANGE }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { backgroundColor: NAVY, image: './assets/splash-icon.png', imageWidth: 180 }],
    ['react-native-maps', { androidGoogleMapsApiKey: readVariable('GOOGLE_MAPS_ANDROID_API_KEY') }],
    ...googleSignInPlugins,
    './plugins/withBluetoothButtons',
    './plugins/withBackgroundScoring',
    './plugins/withWatchApps',
  ],
  experiments: { reactCompiler: true },
  extra: {
    eas: { projectId: readVariable('EAS_PROJECT_ID') },
    hasGoogleMapsApiKey: readVariable('GOOGLE_MAPS_ANDROID_API_KEY') !== undefined,
  },
};

export default config;
