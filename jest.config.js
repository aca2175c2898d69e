const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformed, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test', '<rootDir>/app'],
  testMatch: ['**/*.test.ts?(x)'],
  testEnvironment: './test/support/environment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/setup.ts'],
  // These two ship as ES modules only.
  transformIgnorePatterns: [
    untransformed.replace('(?!(', '(?!(p-limit|yocto-queue|'),
    ...otherPatterns,
  ],
  testTimeout: 120_000,
  // A worker keeps each finished file's modules, so it is replaced before they fill the memory.
  workerIdleMemoryLimit: '1GB',
};
