const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const ts = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const forbid = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

const NATIVE_MODULES = {
  group: [
    'expo-*',
    '!expo-linear-gradient',
    '!expo-status-bar',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'react-native-maps',
    'react-native-webview',
  ],
  message: 'Only device/ touches a native module.',
};
const SERVER = {
  group: ['@coffee-cart/backend', '**/backend/**', '@nestjs/*', 'node:*'],
  message: 'Server code stays in backend/.',
};
const APP = {
  group: ['@coffee-cart/mobile', '**/mobile/**', 'react', 'react-native'],
  message: 'App code stays in mobile/.',
};
const WHOLE_ICON_SET = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the set is 245 KB.',
};
const OTHER_FEATURE = {
  regex: '^\\.\\./[^./][^/]*/.*\\.controller$',
  message: 'Reach another feature through its exported service.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'data/',
    'demo-data/',
    'test-results/',
    'mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  { files: ['mobile/**/*.{ts,tsx}'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [ts.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['core/src/**'],
    rules: forbid(SERVER, APP),
  },
  {
    files: ['backend/src/**'],
    rules: forbid(APP, OTHER_FEATURE),
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      // The type checker resolves imports; these rules would parse them again.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      ...forbid(SERVER, NATIVE_MODULES, WHOLE_ICON_SET),
    },
  },
  { files: ['mobile/src/device/**'], rules: forbid(SERVER, WHOLE_ICON_SET) },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/theme/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-imports': 'off',
    },
  },
]);
