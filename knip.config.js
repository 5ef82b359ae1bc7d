export default {
  ignoreBinaries: ['tesseract'],
  workspaces: {
    '.': {
      entry: [
        'bench/*.ts',
        'server/drizzle.config.ts',
        'server/tools/write-*.ts',
        'server/tests-postgres/**/*.{test,config}.ts',
        'server/tests-postgres/support/global-setup.ts',
      ],
      // Read as files, by name, when the fonts are cut.
      ignoreDependencies: [/^@expo-google-fonts\//],
    },
    core: { includeEntryExports: true },
    mobile: {
      entry: ['**/*.web.{ts,tsx}', 'tests/set-up/*.js', 'global.css'],
      // These come with Expo and Jest, at the versions that they need.
      ignoreDependencies: ['babel-preset-expo', 'babel-jest'],
    },
  },
};
