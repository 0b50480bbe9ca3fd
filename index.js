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
import {links} from './src/services/device/links';
import {createMicrophone} from './src/services/device/microphone';
import {permissions} from './src/services/device/permissions';
import {createPicker} from './src/services/device/picker';
import {review} from './src/services/device/review';
import {secureStorage} from './src/services/device/secureStorage';
import {share} from './src/services/device/share';
import {splashScreen} from './src/services/device/splashScreen';
import {storage} from './src/services/device/storage';
import {storeBilling} from './src/services/device/storeBilling';

const processServices = {
  appLifecycle,
  audioSession: createAudioSession(),
  billing: storeBilling,
  crypto,
  files,
  haptics,
  keepAwake,
  links,
  microphone: createMicrophone(),
  permissions,
  review,
  secureStorage,
  share,
  splashScreen,
  storage,
};

AppRegistry.registerComponent(appName, () => {
  // On Android the process outlives the activity, and each activity has its own initial URL.
  /** @type {import('./src/services/serviceTypes').Services} */
  const services = {...processServices, picker: createPicker()};
  return () => createElement(App, {services});
});
