const { cpSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod, withPlugins, withSettingsGradle } = require('expo/config-plugins');

const DISPLAY_FONT_FILE = require.resolve('@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf');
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

/** Copies the phone app's font for numerals and titles to `outputFile`, which Git ignores. */
function withDisplayFont(config, { platform, outputFile }) {
  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      cpSync(DISPLAY_FONT_FILE, path.join(modConfig.modRequest.projectRoot, outputFile));
      return modConfig;
    },
  ]);
}

/** Adds targets/watch to the Xcode project and wear/ to the Gradle project. */
module.exports = function withWatchApps(config) {
  return withPlugins(config, [
    [withDisplayFont, { platform: 'ios', outputFile: 'targets/watch/BarlowCondensed-Bold.ttf' }],
    [withDisplayFont, { platform: 'android', outputFile: 'wear/src/main/res/font/barlow_condensed_bold.ttf' }],
    '@bacons/apple-targets',
    withWearApp,
  ]);
};
