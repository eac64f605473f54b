const { availableParallelism } = require('node:os');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY = 'supercluster|kdbush|geokdbush|flatqueue|tinyqueue';

const phone = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'apps/mobile',
  testMatch,
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js', '<rootDir>/adapters/test/phone.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform }, plugins: ['require-context-hook'] },
    ],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY}|`),
  ),
});

const ADAPTER_TESTS = '<rootDir>/adapters/**/*.test.{ts,tsx}';

module.exports = {
  testTimeout: 60_000,
  // More would use up PostgreSQL's default 100 connections.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{apps,packages,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/apps/mobile/adapters/'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
      transform: { '\\.[jt]s$': '@swc/jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY})/)`],
    },
    phone('ios', [ADAPTER_TESTS, '<rootDir>/src/**/*.test.tsx']),
    phone('android', [ADAPTER_TESTS]),
  ],
};
