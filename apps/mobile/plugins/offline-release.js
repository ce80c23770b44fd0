const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const { join } = require('node:path');

const manifest = {
  $: {
    'xmlns:android': 'http://schemas.android.com/apk/res/android',
    'xmlns:tools': 'http://schemas.android.com/tools',
  },
  'uses-permission': [{ $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } }],
};

/** Denies Android release builds the network. `blockedPermissions` would also cut debug builds off from Metro. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (modded) => {
      const path = join(modded.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await AndroidConfig.Manifest.writeAndroidManifestAsync(path, { manifest });
      return modded;
    },
  ]);
