const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's limit on Android from 6 MB, which two copies of a long history would exceed. */
module.exports = (config) =>
  withGradleProperties(config, (modded) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modded.modResults,
      'AsyncStorage_db_size_in_MB',
      '128',
    );
    return modded;
  });
