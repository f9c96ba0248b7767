import {AppRegistry} from 'react-native';
import clock from 'services/clock';
import random from 'services/random';
import {createRepository} from 'store/repository';
import {name as appName} from '../app.json';
import {version} from '../package.json';
import App from '../src/app';
import {loadFonts} from './assets';
import {createSampleStudy} from './sampleStudy';
import {
  appState,
  createBackButton,
  createShare,
  createViewCapture,
  documentPicker,
  orientation,
} from './standIns/browserServices';
import {createMemoryFiles} from './standIns/memoryFiles';
import {openPersistentConnection} from './standIns/persistentConnection';

const appInfo = {appVersion: version, platform: 'web', osVersion: 'preview'};
const files = createMemoryFiles();

const openConnection = () =>
  new URLSearchParams(window.location.search).has('sample')
    ? openPersistentConnection('tenturns-sample', connection =>
        createSampleStudy({connection, random, appInfo}),
      )
    : openPersistentConnection('tenturns');

const services = {
  appInfo,
  appState,
  backButton: createBackButton(),
  clock,
  documentPicker,
  files,
  orientation,
  random,
  repository: createRepository({openConnection, clock, random, appInfo}),
  share: createShare(files),
  viewCapture: createViewCapture(files),
};

const Root = () => <App services={services} />;

loadFonts();
AppRegistry.registerComponent(appName, () => Root);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
