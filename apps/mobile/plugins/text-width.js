const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * React Native measures text by glyph advances, but Android 15 and later wrap it by glyph bounds. Without this
 * attribute, a label that is only as wide as its text can lose its last word.
 */
module.exports = (config) =>
  withAndroidStyles(config, (modded) => {
    modded.modResults = AndroidConfig.Styles.assignStylesValue(modded.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    return modded;
  });
