const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  '@scure',
  'gifted-charts-core',
  'standard-navigation',
];

const phone = {
  // A chart's timer that outlives its test would crash the worker.
  fakeTimers: { enableGlobally: true },
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  // Only a guard against hangs. On a fresh clone, a test waits for Babel on each module that it loads.
  testTimeout: 180_000,
  projects: [
    { ...phone, preset: 'jest-expo/ios' },
    // Only the tests in which the platform matters run twice.
    { ...phone, preset: 'jest-expo/android', testMatch: ['**/*.phones.test.ts?(x)'] },
  ],
};
