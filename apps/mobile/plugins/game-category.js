const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Declares the app a game. On large screens, Android 16 ignores the portrait lock of any other app. */
module.exports = (config) =>
  withAndroidManifest(config, (modded) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modded.modResults).$['android:appCategory'] = 'game';
    return modded;
  });
