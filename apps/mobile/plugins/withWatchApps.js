const { withPlugins, withSettingsGradle } = require('expo/config-plugins');

const WEAR_PROJECT_SETTINGS = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../wear')
`;

function withWearApp(config) {
  return withSettingsGradle(config, (gradleConfig) => {
    const settings = gradleConfig.modResults;
    if (!settings.contents.includes(WEAR_PROJECT_SETTINGS)) settings.contents += WEAR_PROJECT_SETTINGS;
    return gradleConfig;
  });
}

/** Adds targets/watch to the Xcode project and wear/ to the Gradle project. */
module.exports = function withWatchApps(config) {
  return withPlugins(config, ['@bacons/apple-targets', withWearApp]);
};
