import boundaries from 'eslint-plugin-boundaries';
import hooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/tests/**', '**/tests-postgres/**', 'e2e/**'];

/** The app's layers, from the top. Each imports only those below it, and no feature another. */
const LAYERS = ['app', 'features', 'context', 'components', 'shared', 'database', 'lib'];

const forbid = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});
const NO_SERVER = { group: ['**/server/**', 'node:*'], message: 'The app shares only core.' };

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/{ios,android}/', 'test-results/']),
  typescript.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    // Expo's tools and Jest's mock factories are CommonJS.
    files: ['mobile/*.js', 'mobile/tests/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['core/src/**'],
    rules: forbid({
      group: ['node:*', 'react*', 'expo*', '**/server/**', '**/mobile/**'],
      message: 'Core runs on both sides: no React and no Node API.',
    }),
  },
  {
    files: ['server/src/**'],
    rules: forbid({ group: ['**/mobile/**'], message: 'The server shares only core.' }),
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [hooks.configs.flat.recommended],
    plugins: { boundaries },
    settings: {
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
      'boundaries/elements': LAYERS.map((type) => ({
        type,
        pattern: type === 'features' ? 'mobile/features/*' : `mobile/${type}`,
      })),
    },
    rules: {
      ...forbid(NO_SERVER),
      'no-console': 'error',
      'boundaries/element-types': [
        'error',
        {
          default: 'disallow',
          rules: LAYERS.map((from, index) => ({ from, allow: LAYERS.slice(index + 1) })),
        },
      ],
    },
  },
  {
    files: ['mobile/features/*/{view,components}/**', 'mobile/components/**'],
    rules: forbid(NO_SERVER, {
      group: [
        '@/database/**/*',
        '!@/database/*/',
        '!@/database/*/types',
        '@/context/**',
        '@/shared/account/**',
        '@tanstack/*',
      ],
      allowTypeImports: true,
      message: 'A view gets its data from its view-model.',
    }),
  },
);
