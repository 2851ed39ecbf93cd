const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports run one way. Each zone forbids `target` to import from `from`. */
const importZones = [
  { target: ['./src', './index.js'], from: ['./dev', './server', './e2e'] },
  { target: ['./server/src', './server/scripts'], from: ['./server/dev', './dev', './src'] },
  { target: './common', from: ['./src', './dev', './server', './node_modules'] },
  { target: ['./src/screens', './src/components'], from: './src/api/client.js' },
  { target: ['./src/api', './src/hooks', './src/stores', './src/services'], from: './src/screens' },
  { target: ['./src/api', './src/stores', './src/services'], from: './src/hooks' },
  { target: './src/components', from: './src/screens' },
  { target: './server/src/*/routes.js', from: './server/src/models/**' },
  { target: './server/src/*/queries.js', from: './server/src/*/routes.js' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: [
      'server/**',
      'e2e/**',
      'benchmark/**',
      'scripts/**',
      '**/*.mjs',
      'dev/start.js',
      '**/*.config.js',
    ],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      // The plugin's resolver does not read package.json "exports"; Node reports these itself.
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      // Playwright fixtures receive a callback named `use`.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    files: ['{src,dev,common}/**/*.test.{js,jsx}', 'test/**'],
    languageOptions: { globals: globals.jest },
  },
]);
