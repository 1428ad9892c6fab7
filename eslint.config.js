const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const unshipped = ['__tests__', 'tests', 'dev'];

/** Restricts what one shipped folder imports. Other folders are reached only through `@/`. */
const mayNotImport = (folder, folders, packages = []) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group: ['../*'], message: 'Import other folders through @/.' },
          {
            group: [...[...folders, ...unshipped].map((name) => `@/${name}/*`), ...packages],
            message: 'Imports run one way: app → components → services → lib.',
          },
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ['**/dist', 'dist-phones', '**/.expo', 'android', 'ios', 'test-results'] },
  expo,
  { rules: { 'no-eval': 'error', 'no-new-func': 'error', 'import/no-named-as-default': 'off' } },
  // Only `npm run bench` installs these packages.
  { files: ['tests/bench/peers/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // The compiler checks these, and far faster.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,components,services,lib}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  mayNotImport('app', ['lib']),
  mayNotImport('components', ['app']),
  mayNotImport('services', ['app', 'components']),
  mayNotImport(
    'lib',
    ['app', 'components', 'services'],
    ['/react', '/react-*', '/expo', '/expo-*', '@react-native*/*', '@shopify/*', 'victory-native'],
  ),
]);
