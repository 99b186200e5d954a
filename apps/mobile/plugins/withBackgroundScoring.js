const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'tabletennis.backgroundscoring.ScoringService';
const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
  // The service type requires this or BLUETOOTH_CONNECT, which a player with only a watch is never asked for.
  'android.permission.CHANGE_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
];

function withScoringService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE_NAME);
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:exported': 'false',
      'android:foregroundServiceType': 'connectedDevice',
    };
    application.service = [...otherServices, { $: attributes }];
    return manifestConfig;
  });
}

/** Declares the Android foreground service of modules/background-scoring. Its iOS part needs no declaration. */
module.exports = function withBackgroundScoring(config) {
  return withScoringService(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS));
};
