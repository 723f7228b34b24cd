const { transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

/** The same tests under each phone's preset. offline/ has no React, and its tests belong to Vitest. */
const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: { '^@equestrian/core/(.*)$': '<rootDir>/../core/src/$1' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@noble|@scure|qr/|@shopify|standard-navigation|'),
  ),
});

module.exports = { projects: ['ios', 'android'].map(onPlatform), maxWorkers: 2, testTimeout: 120_000 };
