/**
 * Loads services/sqlite and the library's JavaScript over nativeModule. The
 * library keeps its connections in module state, so each call loads a new copy.
 */
export const loadSqliteAdapter = nativeModule => {
  const nodeSetImmediate = global.setImmediate;
  let adapter;

  // The library captures setImmediate as it loads. React Native's queues a microtask.
  global.setImmediate = queueMicrotask;
  jest.doMock('react-native', () => ({NativeModules: {SQLite: nativeModule}}));
  jest.isolateModules(() => {
    adapter = require('services/sqlite');
  });
  jest.dontMock('react-native');
  global.setImmediate = nodeSetImmediate;

  return adapter;
};
