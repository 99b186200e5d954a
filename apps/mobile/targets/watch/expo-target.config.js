const path = require('node:path');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'TableTennisWatch',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  // Prebuild writes the resized icon to Assets.xcassets in this directory, which Git ignores.
  icon: config.icon && path.join('../..', config.icon),
  frameworks: ['SwiftUI', 'WatchConnectivity', 'HealthKit'],
  entitlements: { 'com.apple.developer.healthkit': true },
});
