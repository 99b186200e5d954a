const { withAndroidManifest, withInfoPlist, withPlugins } = require('expo/config-plugins');

// bluetooth-central wakes the app for a button's notification, and audio lets it speak the score while locked.
const BACKGROUND_MODES = ['bluetooth-central', 'audio'];

const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

function withBackgroundModes(config) {
  return withInfoPlist(config, (plistConfig) => {
    const existingModes = plistConfig.modResults.UIBackgroundModes ?? [];
    plistConfig.modResults.UIBackgroundModes = [...new Set([...existingModes, ...BACKGROUND_MODES])];
    return plistConfig;
  });
}

/** Only a scan on Android 11 and older needs the precise location. Discover needs the approximate one on every version. */
function withLocationPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => ![COARSE_LOCATION, FINE_LOCATION].includes(permission.$['android:name']),
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      { $: { 'android:name': COARSE_LOCATION } },
      { $: { 'android:name': FINE_LOCATION, 'android:maxSdkVersion': '30', 'tools:node': 'replace' } },
    ];
    return manifestConfig;
  });
}

// Manifest changes run last to first, so the library's plugin finds both location permissions and adds none.
module.exports = function withBluetoothButtons(config) {
  return withPlugins(config, [
    ['react-native-ble-manager', { neverForLocation: true }],
    withLocationPermissions,
    withBackgroundModes,
  ]);
};
