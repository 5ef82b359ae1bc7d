const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/tests/set-up/like-hermes.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/set-up/native-modules.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@rn-primitives|@legendapp/list|nativewind|lucide|sonner|standard-navigation|uuid))',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
