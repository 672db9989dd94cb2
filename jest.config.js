const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  // The first test of a cold run also waits for React Native to be transformed.
  testTimeout: 300_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  // Global look-ups are slow in Jest's sandbox, and drizzle makes thousands for each query.
  sandboxInjectedGlobals: ['Object', 'Array', 'JSON', 'Math'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
