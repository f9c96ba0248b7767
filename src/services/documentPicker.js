import {fromBase64} from '@exodus/bytes/base64.js';
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {
  errorCodes,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import FileSystem from 'react-native-fs';

// Decoding blocks the JavaScript thread, so a file is read in chunks.
const CHUNK_BYTE_COUNT = 256 * 1024;

const selectDocument = async () => {
  try {
    // 'import' mode would leave a copy in iOS's temporary directory. There is
    // no type filter, because providers report various MIME types for JSON.
    const [selection] = await pick({mode: 'open'});
    return selection;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

const createLocalCopy = async (uri, workingDirectory) => {
  const path = `${workingDirectory}/picked-file`;
  // react-native-fs opens Android's content URIs, but does not decode iOS's file URLs.
  const source = Platform.OS === 'ios' ? decodeURIComponent(uri) : uri;
  try {
    await FileSystem.mkdir(workingDirectory);
    // On iOS, copyFile does not overwrite.
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
    await FileSystem.copyFile(source, path);
  } finally {
    await releaseSecureAccess([uri]);
  }
  const {size} = await FileSystem.stat(path);
  return {path, byteCount: size};
};

const readLocalCopy = async ({path, byteCount}, onProgress) => {
  const decoder = new TextDecoder();
  const textChunks = [];
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const length = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
    const base64 = await FileSystem.read(path, length, offset, 'base64');
    const isLastChunk = offset + length === byteCount;
    textChunks.push(decoder.decode(fromBase64(base64), {stream: !isLastChunk}));
    onProgress((offset + length) / byteCount);
  }
  return textChunks.join('');
};

const documentPicker = {
  /**
   * Opens the system file picker. Resolves to null if it is cancelled, else to
   * {byteCount, readText(onProgress)}. readText decodes UTF-8, without a byte
   * order mark and with U+FFFD for invalid bytes.
   *
   * The file is copied into workingDirectory, which the caller must remove.
   */
  pickFile: async workingDirectory => {
    const selection = await selectDocument();
    if (!selection) {
      return null;
    }

    let localCopy;
    const getLocalCopy = async () => {
      localCopy ??= await createLocalCopy(selection.uri, workingDirectory);
      return localCopy;
    };

    return {
      // A provider that does not know the size reports null or 0.
      byteCount: selection.size || (await getLocalCopy()).byteCount,
      readText: async onProgress =>
        readLocalCopy(await getLocalCopy(), onProgress),
    };
  },
};

export default documentPicker;
