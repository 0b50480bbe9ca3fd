import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import {appLifecycle} from './src/services/device/appLifecycle';
import {createAudioSession} from './src/services/device/audioSession';
import {crypto} from './src/services/device/crypto';
import {files} from './src/services/device/files';
import {haptics} from './src/services/device/haptics';
import {keepAwake} from './src/services/device/keepAwake';
import {createMicrophone} from './src/services/device/microphone';
import {permissions} from './src/services/device/permissions';
import {createPicker} from './src/services/device/picker';
import {share} from './src/services/device/share';
import {splashScreen} from './src/services/device/splashScreen';
import {storage} from './src/services/device/storage';

/** @type {import('./src/services/serviceTypes').Services} */
const services = {
  appLifecycle,
  audioSession: createAudioSession(),
  crypto,
  files,
  haptics,
  keepAwake,
  microphone: createMicrophone(),
  permissions,
  picker: createPicker(),
  share,
  splashScreen,
  storage,
};

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, {services}),
);
