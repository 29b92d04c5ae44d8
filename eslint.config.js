const reactNative = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const boundaries = require('./scripts/lint/boundaries');
const hermes = require('./scripts/lint/hermes');

module.exports = [
  { ignores: ['android', 'ios', 'dist', 'drizzle', 'coverage', '.cache', 'test-results'] },
  // React Native's config does not know the .mts ending.
  ...reactNative.map(part =>
    part.files?.includes('**/*.ts') ? { ...part, files: [...part.files, '**/*.mts'] } : part,
  ),
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] })] },
    rules: { 'no-void': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', destructuredArrayIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['**/tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  // Playwright hands each fixture a function named `use`, and has an `expect` of its own.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'jest/valid-expect': 'off' } },
  hermes,
  ...boundaries,
];
