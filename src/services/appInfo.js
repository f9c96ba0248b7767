import {Platform} from 'react-native';
import {version} from '../../package.json';

const appInfo = {
  appVersion: version,
  platform: Platform.OS,
  // On Android, Platform.Version is the API level.
  osVersion:
    Platform.OS === 'android' ? Platform.constants.Release : Platform.Version,
};

export default appInfo;
