const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'android', 'ios', '**/*.d.ts']),
  expoConfig,
  {
    rules: {curly: 'error', 'no-shadow': 'error', 'prefer-const': 'error'},
  },
  {
    ignores: ['dev/**', 'test/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\.?/)+(dev|test)/',
              message: 'Shipped code receives stand-ins through the services prop of App.',
            },
          ],
        },
      ],
    },
  },
  {files: ['**/*.mjs', '**/*.config.js'], languageOptions: {globals: globals.node}},
  {files: ['test/**/*.js'], languageOptions: {globals: {...globals.jest, ...globals.node}}},
  // Playwright reads a fixture's dependencies from its first parameter's pattern, even an empty one.
  {files: ['**/fixtures.mjs'], rules: {'no-empty-pattern': 'off'}},
]);
