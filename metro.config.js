const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');

module.exports = withNativeWind(config, {
  input: './global.css',
  // As in a browser. NativeWind's own 14 would shrink a 48 px touch target to 42.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
