const { getDefaultConfig } = require('expo/metro-config');

/** @param {string} projectRoot */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The language packs.
  config.resolver.assetExts.push('jsonc');
  // inlineRequires evaluates a module on first use, so launch skips Reanimated, gestures and audio.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
