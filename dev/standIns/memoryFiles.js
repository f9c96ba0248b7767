/** Creates a files service in memory. chunksByPath holds each file as an array of parts. */
export const createMemoryFiles = () => {
  const chunksByPath = new Map();

  return {
    chunksByPath,
    cacheDirectory: '/cache',
    createDirectory: async () => {},
    appendText: async (path, text) => {
      if (!chunksByPath.has(path)) {
        chunksByPath.set(path, []);
      }
      chunksByPath.get(path).push(text);
    },
    removeDirectory: async directory => {
      for (const path of [...chunksByPath.keys()]) {
        if (path.startsWith(`${directory}/`)) {
          chunksByPath.delete(path);
        }
      }
    },
  };
};
