const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so a launch does not pay for what Today never touches.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: `${__dirname}/global.css`,
  configPath: `${__dirname}/tailwind.config.ts`,
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
