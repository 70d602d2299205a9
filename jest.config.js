// These packages ship ES modules or Flow syntax only.
const TRANSFORMED_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  'immer',
  'kdbush',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

const SETUP_FILE = '<rootDir>/dev/testing/setUpTests.js';

const sharedConfig = {
  restoreMocks: true,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  transform: {'\\.(js|jsx|mjs)$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  // With an empty cache, the first render transforms most of React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      setupFilesAfterEnv: [SETUP_FILE],
      testMatch: ['**/*.test.js'],
    },
    {
      ...sharedConfig,
      displayName: 'components',
      preset: '@react-native/jest-preset',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        SETUP_FILE,
        '<rootDir>/dev/testing/configureTestingLibrary.js',
      ],
      testMatch: ['**/*.test.jsx'],
    },
  ],
};
