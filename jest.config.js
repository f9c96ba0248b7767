// A zone with daylight saving time, so that tests see non-zero UTC offsets.
process.env.TZ = 'Europe/London';

const baseProject = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  },
  setupFilesAfterEnv: ['<rootDir>/test/helpers/setup.js'],
  transform: {'\\.svg$': '<rootDir>/test/helpers/svgTransform.js'},
  transformIgnorePatterns: [
    'node_modules/(?!(@exodus|@react-native[^/]*|@react-navigation|react-native[^/]*|lucide-static|standard-navigation|uuid)/)',
  ],
};

module.exports = {
  // The first render in a file includes transforming React Native.
  testTimeout: 60000,
  // Jest's default leaves one core idle, which on two cores is half of them.
  maxWorkers: '100%',
  projects: [
    {
      ...baseProject,
      displayName: 'app',
      testMatch: ['**/*.test.js'],
      // `npm run test:native` runs these after building the release bundles.
      testPathIgnorePatterns: ['<rootDir>/test/native/'],
    },
    {
      ...baseProject,
      displayName: 'sqlite-adapter',
      testMatch: ['**/test/store/*.test.js'],
      setupFiles: ['<rootDir>/test/services/sqliteSetup.js'],
    },
  ],
};
