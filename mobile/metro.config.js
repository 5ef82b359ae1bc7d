const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

module.exports = withNativeWind(config, {
  input: `${__dirname}/global.css`,
  configPath: `${__dirname}/tailwind.config.ts`,
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
