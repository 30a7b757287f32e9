const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const UI_LAYERS = ['components', 'hooks', 'navigation', 'screens', 'theme'];

function forbidImports(layer, importedLayers) {
  return { target: `./src/${layer}`, from: importedLayers.map((name) => `./src/${name}`) };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.bench/', 'screenshots/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './src', from: ['./dev', './test', './e2e', './scripts'] },
            { target: ['./src/!(services)/**', './src/*.tsx'], from: './src/services/device' },
            forbidImports('domain', [...UI_LAYERS, 'locales', 'services', 'store']),
            forbidImports('services', ['components', 'hooks', 'navigation', 'screens', 'store']),
            forbidImports('locales', [...UI_LAYERS, 'store']),
            forbidImports('store', UI_LAYERS),
            forbidImports('hooks', ['screens']),
            forbidImports('components', ['screens']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,store,locales}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', '@react-native*', 'expo*', '@expo/*'] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/domain/time/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value=/^@date-fns.tz/]',
          message: 'Import time zone functions from @/domain/time.',
        },
      ],
    },
  },
]);
