// A zone with daylight saving time, so that tests see non-zero UTC offsets.
process.env.TZ = 'Europe/London';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  // The first render in a file includes transforming React Native.
  testTimeout: 60000,
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  },
  setupFilesAfterEnv: ['<rootDir>/test/helpers/setup.js'],
  transform: {'\\.svg$': '<rootDir>/test/helpers/svgTransform.js'},
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native[^/]*|@react-navigation|react-native[^/]*|lucide-static|standard-navigation|uuid)/)',
  ],
};
