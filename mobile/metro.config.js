const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The web build serves its own barcode decoder.
config.resolver.assetExts.push('wasm');

module.exports = withNativeWind(config, {
  input: './theme/global.css',
  configPath: './tailwind.config.ts',
  // Phones default to a rem of 14, which would shrink every size against the web build's 16.
  inlineRem: 16,
});
