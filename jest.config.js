const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  '@shopify',
  'expo',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/__tests__', '<rootDir>/dev', '<rootDir>/src'],
    testMatch: ['**/*.test.{js,jsx}'],
    setupFiles: ['<rootDir>/__tests__/support/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpTests.js'],
    // The package's CommonJS build crashes under Jest.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transform: {
      '\\.(js|jsx|mjs|ts|tsx)$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: [buildProject('android'), buildProject('ios')],
  // On a cold cache, the first render of a file also compiles React Native's lazy modules.
  testTimeout: 120_000,
  // A process retains memory after each file that renders the app, so Jest restarts large ones.
  workerIdleMemoryLimit: '1GB',
};
