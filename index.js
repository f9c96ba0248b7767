import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import appInfo from 'services/appInfo';
import appState from 'services/appState';
import backButton from 'services/backButton';
import clock from 'services/clock';
import documentPicker from 'services/documentPicker';
import files from 'services/files';
import orientation from 'services/orientation';
import random from 'services/random';
import share from 'services/share';
import {openConnection} from 'services/sqlite';
import viewCapture from 'services/viewCapture';
import {createRepository} from 'store/repository';
import {name as appName} from './app.json';
import App from './src/app';

const services = {
  appInfo,
  appState,
  backButton,
  clock,
  documentPicker,
  files,
  orientation,
  random,
  repository: createRepository({openConnection, clock, random, appInfo}),
  share,
  viewCapture,
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
