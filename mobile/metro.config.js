const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './theme/global.css',
  configPath: './tailwind.config.ts',
  // Phones default to a rem of 14, which would shrink every size against the web build's 16.
  inlineRem: 16,
});
