import FileSystem from 'react-native-fs';

const files = {
  cacheDirectory: FileSystem.CachesDirectoryPath,

  createDirectory: path => FileSystem.mkdir(path),

  /** Creates the file if needed. Encoding blocks the thread: pass about 64 KB at a time. */
  appendText: (path, text) => FileSystem.appendFile(path, text, 'utf8'),

  /** Removes path with its contents. A missing directory is not an error. */
  removeDirectory: async path => {
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  },
};

export default files;
