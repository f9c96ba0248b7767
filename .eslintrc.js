const babelConfig = require('./babel.config');

const [[, moduleResolverOptions]] = babelConfig.plugins;

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', 'react-native-web', 'sql.js'],
  message: 'src/ must not import development or test code.',
};
const ADAPTER_IMPORTS = {
  group: [
    '**/services/*',
    '@react-native-documents/picker',
    'react-native-fs',
    'react-native-orientation-locker',
    'react-native-share',
    'react-native-sqlite-storage',
    'react-native-view-shot',
  ],
  message: 'Only index.js imports adapters. Call useServices instead.',
};
const USER_INTERFACE_IMPORTS = {
  group: [
    'react',
    'react-native*',
    '@react-navigation/*',
    '@tanstack/*',
    '**/common/**',
    '**/components/**',
    '**/hooks/*',
    '**/navigation/*',
  ],
  message: 'Domain modules must not import React or React Native.',
};
const DOMAIN_INTERNAL_IMPORTS = {
  group: ['**/store/*', '!store/errors', 'assessment/score'],
  message: 'Screens hold no SQL and no scoring. Call the repository instead.',
};
const NATIVE_DIALOG_IMPORTS = {
  name: 'react-native',
  importNames: ['Alert', 'Modal'],
  message:
    'A native dialog is drawn above the lock screen and pauses a session on Android. Use common/Dialog.',
};

// React Native's configuration declares these globals, so no-undef accepts them.
const NETWORK_GLOBALS = [
  'fetch',
  'FormData',
  'Headers',
  'WebSocket',
  'XMLHttpRequest',
].map(name => ({name, message: 'The app must not use the network.'}));
const HOST_GLOBALS = [
  '__dirname',
  'alert',
  'Blob',
  'document',
  'exports',
  'File',
  'FileReader',
  'global',
  'globalThis',
  'module',
  'navigator',
  'process',
  'window',
].map(name => ({
  name,
  message: 'src/ must not use browser or Node globals. Add a service instead.',
}));

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {paths: [NATIVE_DIALOG_IMPORTS], patterns},
  ],
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2021: true},
  ignorePatterns: ['build/', 'coverage/', '!.*.js'],
  settings: {
    'import/resolver': {'babel-module': moduleResolverOptions},
    'import/ignore': ['node_modules', '\\.(json|svg|ttf|wasm)$'],
  },
  rules: {
    curly: 'error',
    'import/default': 'error',
    'import/named': 'error',
    'import/namespace': 'error',
    'import/no-duplicates': 'error',
    // The resolver does not read the "exports" field, which these modules need.
    'import/no-unresolved': [
      'error',
      {ignore: ['^@exodus/bytes/', '^uuid$', '/asset-registry$']},
    ],
    'no-console': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
  },
  overrides: [
    {
      files: ['./index.js', 'src/**'],
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-globals': ['error', ...NETWORK_GLOBALS, ...HOST_GLOBALS],
      },
    },
    {
      files: ['src/**'],
      rules: restrictImports(
        DEVELOPMENT_IMPORTS,
        ADAPTER_IMPORTS,
        DOMAIN_INTERNAL_IMPORTS,
      ),
    },
    {
      files: ['src/{assessment,auth,backup,export,store,utils}/**'],
      rules: restrictImports(
        DEVELOPMENT_IMPORTS,
        ADAPTER_IMPORTS,
        USER_INTERFACE_IMPORTS,
      ),
    },
    {
      files: ['./index.js', 'src/services/**'],
      rules: restrictImports(DEVELOPMENT_IMPORTS),
    },
    {
      files: ['*.config.js', '.*.js', 'dev/**', 'scripts/**', 'test/**'],
      env: {browser: true, node: true},
    },
    {files: ['scripts/**'], rules: {'no-console': 'off'}},
    {files: ['test/**'], env: {jest: true}},
  ],
};
