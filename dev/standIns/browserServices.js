import {toBlob} from 'html-to-image';

export const appState = {
  subscribe: listener => {
    const emitState = () => listener(document.hidden ? 'background' : 'active');
    document.addEventListener('visibilitychange', emitState);
    return () => document.removeEventListener('visibilitychange', emitState);
  },
};

/** The Escape key stands in for Android's back button. */
export const createBackButton = () => {
  const listeners = new Set();
  document.addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      [...listeners].at(-1)?.();
    }
  });
  return {
    intercept: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

/** A browser window has no orientation to lock. */
export const orientation = {lockToLandscape: () => {}};

/** Downloads the files instead of opening a share sheet. */
export const createShare = files => ({
  shareFiles: async paths => {
    for (const path of paths) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(files.chunksByPath.get(path)));
      link.download = path.split('/').at(-1);
      link.click();
      URL.revokeObjectURL(link.href);
    }
  },
});

export const createViewCapture = files => ({
  captureToFile: async (view, path) => {
    files.chunksByPath.set(path, [await toBlob(view)]);
  },
});

export const documentPicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve({byteCount: file.size, readText: () => file.text()});
      });
      input.click();
    }),
};
