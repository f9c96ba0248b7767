import fs from 'node:fs';
import os from 'node:os';
import '../fakes/fakeNativeModules';
import files from 'services/files';

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(`${os.tmpdir()}/tenturns-`);
});

afterEach(() => {
  fs.rmSync(directory, {recursive: true, force: true});
});

test('appended text is written as UTF-8, with its byte order mark', async () => {
  await files.appendText(`${directory}/notes.csv`, '\uFEFFZürich,');
  await files.appendText(`${directory}/notes.csv`, '🧭');

  expect(fs.readFileSync(`${directory}/notes.csv`, 'utf8')).toBe(
    '\uFEFFZürich,🧭',
  );
});

test('removing a directory removes its contents', async () => {
  await files.appendText(`${directory}/notes.csv`, 'text');

  await files.removeDirectory(directory);

  expect(fs.existsSync(directory)).toBe(false);
});

test('removing a missing directory resolves', async () => {
  await expect(
    files.removeDirectory(`${directory}/missing`),
  ).resolves.toBeUndefined();
});
