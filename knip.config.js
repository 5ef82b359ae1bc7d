export default {
  ignoreBinaries: ['tesseract'],
  workspaces: {
    '.': {
      entry: [
        'bench/*.ts',
        'server/drizzle.config.ts',
        'server/tools/write-*.ts',
        'server/tests-postgres/**/*.{test,config}.ts',
      ],
      // Read as files, by name: the fonts when they are cut, and the app's capture by its benchmark.
      ignoreDependencies: [/^@expo-google-fonts\//, /^react-native-view-shot/],
    },
    core: { includeEntryExports: true },
    mobile: {
      // Loading Metro's config would start NativeWind.
      metro: false,
      entry: [
        'metro.config.js',
        '**/*.web.{ts,tsx}',
        'lib/web-stand-ins/*.ts',
        'tests/set-up/*.js',
        'global.css',
      ],
      // These come with Expo and Jest, at the versions that they need.
      ignoreDependencies: ['babel-preset-expo', 'babel-jest', 'expo-asset'],
    },
  },
};
