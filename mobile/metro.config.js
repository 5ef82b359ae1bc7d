const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// These settings are written into the code as it is compiled, but Metro's cache does not know it.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify(settings.sort());

// A module runs when it is first used, so a launch does not pay for what Today never touches.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// NativeWind's runtime requires React Native whole, which in a browser builds every list, touchable
// and animation before the first frame. It is handed only what this app uses.
const NATIVEWIND_RUNTIME = /react-native-css-interop[/\\]dist[/\\]runtime[/\\]/;
const WEB_STAND_INS = {
  './components': `${__dirname}/lib/nativewind/components.ts`,
  // Babel has already renamed `react-native`.
  'react-native-web/dist/index': `${__dirname}/lib/nativewind/react-native.ts`,
};
config.resolver.resolveRequest = (context, name, platform) => {
  const standIn =
    platform === 'web' && NATIVEWIND_RUNTIME.test(context.originModulePath) && WEB_STAND_INS[name];
  return context.resolveRequest(context, standIn || name, platform);
};

module.exports = withNativeWind(config, {
  input: `${__dirname}/global.css`,
  configPath: `${__dirname}/tailwind.config.ts`,
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
