import FileSystem from 'react-native-fs';
import {captureRef, releaseCapture} from 'react-native-view-shot';

const viewCapture = {
  /** Writes view to path as a PNG. view must be opaque and not collapsable. */
  captureToFile: async (view, path) => {
    const captureUri = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      // iOS's default method can return a blank image for a view taller than the screen.
      useRenderInContext: true,
    });
    try {
      await FileSystem.copyFile(captureUri, path);
    } finally {
      releaseCapture(captureUri);
    }
  },
};

export default viewCapture;
