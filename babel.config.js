const path = require('node:path');

const SOURCE_DIRECTORIES = [
  'assessment',
  'assets',
  'auth',
  'backup',
  'common',
  'components',
  'export',
  'hooks',
  'navigation',
  'services',
  'store',
  'theme',
  'utils',
];

// Each pattern requires the slash, so that it cannot match an npm package name.
const alias = Object.fromEntries(
  SOURCE_DIRECTORIES.map(directory => [
    `^${directory}/(.+)`,
    ([, modulePath]) => path.join(__dirname, 'src', directory, modulePath),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [['module-resolver', {alias}]],
};
