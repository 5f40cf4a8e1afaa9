const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults, with each module run when it is first used rather than at start-up. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // The barcode reader for browsers is a WebAssembly file, which the app serves itself.
  config.resolver.assetExts.push('wasm');
  return config;
};
