const shared = {
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  moduleNameMapper: { '\\.css$': '<rootDir>/testing/no-styles.js', '^@/(.*)$': '<rootDir>/$1' },
  // These packages ship source that Node cannot run as it is.
  transformIgnorePatterns: [
    '/node_modules/(?!(@react-native|react-native|expo|@expo|@shopify/flash-list|nativewind|standard-navigation|make-plural))',
  ],
};

module.exports = {
  globalSetup: '<rootDir>/testing/start-server.js',
  globalTeardown: '<rootDir>/testing/stop-server.js',
  testTimeout: 90_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
  })),
};
