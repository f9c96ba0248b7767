import {Platform} from 'react-native';
import Orientation from 'react-native-orientation-locker';

const orientation = {
  // The library's iOS lock is unsupported since iOS 16, so Info.plist sets it there.
  lockToLandscape: () => {
    if (Platform.OS === 'android') {
      Orientation.lockToLandscape();
    }
  },
};

export default orientation;
