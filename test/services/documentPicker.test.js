import fs from 'node:fs';
import os from 'node:os';
import {pathToFileURL} from 'node:url';
import {Platform} from 'react-native';
import {nativeFileSystem, nativePicker} from '../fakes/fakeNativeModules';
import documentPicker from 'services/documentPicker';

let temporaryDirectory;
let workingDirectory;
let originalPath;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  temporaryDirectory = fs.mkdtempSync(`${os.tmpdir()}/tenturns-`);
  workingDirectory = `${temporaryDirectory}/cache/restore`;
  // The name needs percent-encoding in a file URL.
  originalPath = `${temporaryDirectory}/Zürich 100% #2.json`;
});

afterEach(() => {
  fs.rmSync(temporaryDirectory, {recursive: true});
});

const pickContent = (content, metadataOverrides) => {
  fs.writeFileSync(originalPath, content);
  nativePicker.pick.mockResolvedValue([
    {
      uri: pathToFileURL(originalPath).href,
      size: Buffer.byteLength(content),
      type: 'application/octet-stream',
      ...metadataOverrides,
    },
  ]);
  return documentPicker.pickFile(workingDirectory);
};

const readContent = async (content, onProgress = () => {}) =>
  (await pickContent(content)).readText(onProgress);

test('cancelling resolves to null', async () => {
  nativePicker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickFile(workingDirectory)).toBeNull();
});

test('any other picker error rejects', async () => {
  nativePicker.pick.mockRejectedValue(new Error('Current activity is null'));

  await expect(documentPicker.pickFile(workingDirectory)).rejects.toThrow(
    'Current activity is null',
  );
});

test('the picker opens a file of any type without importing it', async () => {
  await pickContent('{}');

  expect(nativePicker.pick).toHaveBeenCalledWith(
    expect.objectContaining({mode: 'open', type: ['public.item']}),
  );
});

test('a reported size needs no copy', async () => {
  const file = await pickContent('{}', {size: 2e9});

  expect(file.byteCount).toBe(2e9);
  expect(fs.existsSync(workingDirectory)).toBe(false);
});

test.each([null, 0])('a size of %s is measured from the copy', async size => {
  const file = await pickContent('é1', {size});

  expect(file.byteCount).toBe(3);
});

test.each([0, 1, 2, 3])(
  '4-byte characters from offset %i survive chunk boundaries',
  async offset => {
    const text = 'a'.repeat(offset) + '🧭'.repeat(140000) + 'é語';

    expect(await readContent(text)).toBe(text);
  },
);

test('a byte order mark is removed', async () => {
  expect(await readContent('\uFEFF{}')).toBe('{}');
});

test('a truncated last character decodes as U+FFFD', async () => {
  expect(await readContent(Buffer.from([0x61, 0xc3]))).toBe('a\uFFFD');
});

test('an empty file resolves to empty text', async () => {
  expect(await readContent('')).toBe('');
});

test('progress is reported after each chunk', async () => {
  const onProgress = jest.fn();

  await readContent('a'.repeat(1024 * 1024), onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('the original file is unchanged', async () => {
  await readContent('{}');

  expect(fs.readFileSync(originalPath, 'utf8')).toBe('{}');
});

test('a second file replaces the first in workingDirectory', async () => {
  await readContent('first');

  expect(await readContent('second')).toBe('second');
  expect(fs.readdirSync(workingDirectory)).toHaveLength(1);
});

test('access to the original is released when copying fails', async () => {
  const file = await pickContent('{}');
  fs.rmSync(originalPath);

  await expect(file.readText(() => {})).rejects.toMatchObject({code: 'ENOENT'});
  expect(nativePicker.releaseSecureAccess).toHaveBeenCalledTimes(1);
});

test("Android's content URI is copied without decoding", async () => {
  const uri = 'content://documents/document/primary%3ADownload%2Fbackup.json';
  jest.replaceProperty(Platform, 'OS', 'android');
  const copyFile = jest
    .spyOn(nativeFileSystem, 'copyFile')
    .mockImplementationOnce(async (source, targetPath) =>
      fs.copyFileSync(originalPath, targetPath),
    );

  const file = await pickContent('{}', {uri});
  await file.readText(() => {});

  expect(copyFile.mock.calls[0][0]).toBe(uri);
});
