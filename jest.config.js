const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@dr.pogodin',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'd3-array',
  'd3-random',
  'internmap',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
  testMatch: ['**/*.test.js', '**/*.test.jsx'],
  testTimeout: 60000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/setupTests.js'],
  transform: {
    '\\.(jsx|mjs)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
};
