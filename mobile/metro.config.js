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

// In a browser, these imports would bring far more into the first script than the app uses.
const NATIVEWIND = /react-native-css-interop[/\\]dist[/\\]runtime[/\\]/;
const WEB_STAND_INS = [
  { name: './components', from: NATIVEWIND, file: 'nativewind-components' },
  // Babel has already renamed `react-native`.
  { name: 'react-native-web/dist/index', from: NATIVEWIND, file: 'nativewind-react-native' },
  { name: 'react-native-svg', from: /lucide-react-native|^(?!.*node_modules)/, file: 'svg' },
];
config.resolver.resolveRequest = (context, name, platform) => {
  const standIn =
    platform === 'web' &&
    WEB_STAND_INS.find((rule) => rule.name === name && rule.from.test(context.originModulePath));
  const target = standIn ? `${__dirname}/lib/web-stand-ins/${standIn.file}.ts` : name;
  return context.resolveRequest(context, target, platform);
};

module.exports = withNativeWind(config, {
  input: `${__dirname}/global.css`,
  configPath: `${__dirname}/tailwind.config.ts`,
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
