import {createFakeAppLifecycle} from './fakeAppLifecycle';
import {createFakeAudioContext} from './fakeAudioContext';
import {createFakeAudioSession} from './fakeAudioSession';
import {createFakeBilling} from './fakeBilling';
import {createFakeFiles} from './fakeFiles';
import {createFakeLinks} from './fakeLinks';
import {createFakeMicrophone} from './fakeMicrophone';
import {createFakePermissions} from './fakePermissions';
import {createFakePicker} from './fakePicker';
import {createFakeSecureStorage} from './fakeSecureStorage';
import {createFakeStorage} from './fakeStorage';
import {webCrypto} from './webCrypto';

/**
 * In-memory services. Each fake also exposes its state and its fault settings.
 * @param {object} [overrides] Services to use in place of the defaults.
 * @returns {import('../src/services/serviceTypes').Services}
 */
export function createFakeServices(overrides = {}) {
  const files = overrides.files ?? createFakeFiles();
  const audioContext = createFakeAudioContext();

  const services = {
    appLifecycle: createFakeAppLifecycle(),
    audioContext,
    audioSession: createFakeAudioSession(async () => audioContext),
    billing: createFakeBilling(),
    crypto: webCrypto,
    files,
    haptics: {
      triggeredKinds: [],
      trigger: kind => services.haptics.triggeredKinds.push(kind),
    },
    keepAwake: {
      isEnabled: false,
      setEnabled(isEnabled) {
        services.keepAwake.isEnabled = isEnabled;
      },
    },
    links: createFakeLinks(),
    microphone: createFakeMicrophone(),
    permissions: createFakePermissions(),
    picker: createFakePicker(files),
    review: {
      requestCount: 0,
      async requestReview() {
        services.review.requestCount += 1;
      },
    },
    secureStorage: createFakeSecureStorage(),
    share: {
      sharedFiles: [],
      async shareFile({path, mimeType}) {
        const bytes = await files.readBytes(path);
        services.share.sharedFiles.push({
          name: path.split('/').pop(),
          mimeType,
          bytes,
        });
      },
    },
    splashScreen: {hide() {}},
    storage: createFakeStorage(),
    ...overrides,
  };
  return services;
}
