import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {readBytes, readText, resolvePath, ROOT_DIRECTORY} from './projectFiles';

const MAX_BYTECODE_BYTE_COUNT = 4000000;

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|test)\/|node_modules\/(react-native-web|sql\.js)\//;

const HERMESC_PATH = resolvePath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  const bundlePath = resolvePath(`build/${platform}/index.bundle`);
  const sourcePaths = JSON.parse(readText(`${bundlePath}.map`)).sources.map(
    source => path.relative(ROOT_DIRECTORY, source),
  );

  test('compiles to at most 4 MB of Hermes bytecode', () => {
    const bytecodePath = `${bundlePath}.hbc`;

    execFileSync(HERMESC_PATH, [
      '-emit-binary',
      '-O',
      '-w',
      '-out',
      bytecodePath,
      bundlePath,
    ]);

    expect(readBytes(bytecodePath).length).toBeLessThanOrEqual(
      MAX_BYTECODE_BYTE_COUNT,
    );
  });

  test('contains the device entry point', () => {
    expect(sourcePaths).toContain('index.js');
  });

  test('contains no development or test code', () => {
    expect(
      sourcePaths.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ).toEqual([]);
  });
});
