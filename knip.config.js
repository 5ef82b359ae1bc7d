export default {
  workspaces: {
    '.': {
      entry: ['bench/*.ts', 'server/tests-postgres/**/*.{test,config}.ts'],
    },
    core: { includeEntryExports: true },
    mobile: { entry: ['**/*.web.{ts,tsx}', 'tests/set-up/*.js', 'global.css'] },
  },
};
