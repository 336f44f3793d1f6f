const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Production code must not import from dev/.',
};

const DEVICE_LIBRARY_IMPORTS = {
  group: [
    '@notifee/react-native',
    '@react-native-community/netinfo',
    'expo-clipboard',
    'expo-image-manipulator',
    'react-native-contacts',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-passkey',
    'react-native-share',
    'react-native-view-shot',
  ],
  message: 'Import device libraries in src/adapters/ only.',
};

// Node and Chromium have these, so neither Jest nor the preview would fail.
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map(entry => ({ ...entry, message: 'Hermes does not implement it.' }));

module.exports = [
  {
    ignores: [
      'android/',
      'build/',
      'ios/',
      'server/.venv/',
      'src/api/schema.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx}'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: { 'react/react-in-jsx-scope': 'off' },
  },
  {
    files: ['index.js', 'App.jsx', 'src/**/*.{js,jsx}'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'localStorage', 'window'],
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, DEVICE_LIBRARY_IMPORTS] },
      ],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['src/adapters/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['{__tests__,benchmarks,dev,e2e,scripts,server}/**/*.{js,jsx}'],
    languageOptions: {
      globals: { ...globals.browser, ...globals.node, ...globals.jest },
    },
  },
];
