import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import {dependencies} from '../../package.json';
import {
  readText,
  resolvePath,
  loadAutolinkingConfig,
  ROOT_DIRECTORY,
} from './projectFiles';

const hasNativeCode = packageName =>
  fs
    .readdirSync(resolvePath('node_modules', packageName))
    .some(entry => entry === 'android' || entry.endsWith('.podspec'));

const nativeLibraries = Object.keys(dependencies)
  .filter(packageName => packageName !== 'react-native')
  .filter(hasNativeCode);

const config = loadAutolinkingConfig();

test('autolinking prints no warning', () => {
  // `react-native config` disables its logger, so the loader is called directly.
  const script = "require('@react-native-community/cli').loadConfigAsync({})";

  const {stdout, stderr} = spawnSync(
    process.execPath,
    ['--no-deprecation', '--eval', script],
    {cwd: ROOT_DIRECTORY, encoding: 'utf8'},
  );

  expect(stdout + stderr).toBe('');
});

test('autolinking lists exactly the native runtime dependencies', () => {
  expect(new Set(Object.keys(config.dependencies))).toEqual(
    new Set(nativeLibraries),
  );
});

describe.each(nativeLibraries)('%s', packageName => {
  test('links on Android and iOS', () => {
    expect(config.dependencies[packageName].platforms).toMatchObject({
      android: {packageInstance: expect.any(String)},
      ios: {podspecPath: expect.any(String)},
    });
  });

  test('does not call jcenter(), which Gradle 9 removed', () => {
    const {sourceDir} = config.dependencies[packageName].platforms.android;

    expect(readText(`${sourceDir}/build.gradle`)).not.toContain('jcenter()');
  });
});
