const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@notifee',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'color',
  'yaml',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  fakeTimers: { enableGlobally: true },
  clearMocks: true,
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
