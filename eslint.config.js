const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');
const hermesRules = require('./eslint.hermes');

// Each directory of src/, with the other directories that it may import.
const DOMAIN_LAYERS = ['constants', 'domain'];
const STORE_LAYERS = [...DOMAIN_LAYERS, 'api', 'storage', 'store'];
const VIEW_LAYERS = [...DOMAIN_LAYERS, 'assets', 'i18n', 'store', 'theme'];
const SCREEN_LAYERS = [...VIEW_LAYERS, 'components', 'hooks', 'providers'];
const ALLOWED_IMPORTS = {
  assets: [],
  constants: [],
  theme: [],
  domain: ['constants'],
  api: DOMAIN_LAYERS,
  i18n: DOMAIN_LAYERS,
  storage: DOMAIN_LAYERS,
  native: [...DOMAIN_LAYERS, 'theme'],
  store: STORE_LAYERS,
  sync: STORE_LAYERS,
  tracking: STORE_LAYERS,
  session: [...STORE_LAYERS, 'i18n', 'sync', 'tracking'],
  providers: VIEW_LAYERS,
  hooks: [...VIEW_LAYERS, 'providers'],
  components: SCREEN_LAYERS,
  screens: SCREEN_LAYERS,
  navigation: [...SCREEN_LAYERS, 'screens'],
};

const DEVICE_LIBRARIES = [
  '@bugsnag/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-actions',
  'react-native-blob-util',
  'react-native-config',
  'react-native-date-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-nitro-image',
  'react-native-permissions',
  'react-native-share',
  'react-native-vision-camera',
];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(
  ([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [...new Set([layer, ...allowedLayers])],
    message: `src/${layer} may import only: ${allowedLayers.join(', ')}.`,
  }),
);

module.exports = [
  {ignores: ['android', 'build', 'ios', 'server', '**/*.d.ts']},
  js.configs.recommended,
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    plugins: {import: importPlugin},
    settings: {'import/resolver': {node: {extensions: ['.js', '.jsx']}}},
    rules: {
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {alphabetize: {order: 'asc', caseInsensitive: true}},
      ],
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      ...hermesRules,
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {target: './src/App.jsx', from: './src/native'},
            {target: ['./index.js', './src'], from: './dev'},
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/native/**'],
    rules: {'no-restricted-imports': ['error', ...DEVICE_LIBRARIES]},
  },
  {files: ['**/*.test.jsx'], languageOptions: {globals: globals.jest}},
  {
    files: ['*.config.*', '{dev,e2e,scripts}/**/*.{js,jsx,mjs}'],
    languageOptions: {globals: {...globals.browser, ...globals.node}},
  },
  {
    files: ['e2e/**/*.js'],
    // Playwright requires a fixture's first parameter to be an object pattern.
    rules: {
      'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}],
    },
  },
];
