// Registers native modules under the libraries' real JavaScript. Import this
// file before an adapter: the libraries look their modules up as they load.
import fs from 'node:fs/promises';
import {existsSync} from 'node:fs';
import {NativeModules} from 'react-native';

/** react-native-fs on the host's file system. As on iOS, copyFile does not overwrite. */
export const nativeFileSystem = {
  addListener: () => {},
  removeListeners: () => {},
  appendFile: (path, base64) => fs.appendFile(path, base64, 'base64'),
  copyFile: (sourcePath, targetPath) =>
    fs.copyFile(sourcePath, targetPath, fs.constants.COPYFILE_EXCL),
  exists: async path => existsSync(path),
  mkdir: path => fs.mkdir(path, {recursive: true}),
  read: async (path, length, offset) =>
    (await fs.readFile(path)).toString('base64', offset, offset + length),
  stat: path => fs.stat(path),
  unlink: path => fs.rm(path, {recursive: true}),
};

export const nativePicker = {pick: jest.fn(), releaseSecureAccess: jest.fn()};

export const nativeShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
};

Object.assign(NativeModules, {
  RNDocumentPicker: nativePicker,
  RNFSManager: nativeFileSystem,
  RNShare: nativeShare,
});
