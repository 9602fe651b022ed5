const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

/** Android's threshold for a large screen. */
const MIN_TABLET_WIDTH_DP = 600;

const KOTLIN_SOURCE = `    if (resources.configuration.smallestScreenWidthDp >= ${MIN_TABLET_WIDTH_DP}) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_FULL_USER
    }`;

/** Lets tablets rotate. Before Android 16, the manifest's portrait orientation applies to every screen size. */
module.exports = function withAndroidTabletRotation(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: 'tablet-rotation',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
