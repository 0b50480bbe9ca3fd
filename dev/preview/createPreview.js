import {createObservable} from '../../src/services/async/createObservable';
import {createFakeAudioSession} from '../fakeAudioSession';
import {createFakeServices} from '../createFakeServices';
import {createSubscription} from '../fakeBilling';
import {seedSampleData} from '../sampleData/seedSampleData';
import {getAudioContext} from './browserAudioContext';
import {openBrowserDatabase} from './browserDatabase';
import {downloadFile, chooseFile} from './browserFileTransfer';
import {connectSystemPrompts} from './browserSystemPrompts';
import {createPreviewBilling} from './createPreviewBilling';
import {createPreviewInput} from './createPreviewInput';
import {parseOptions} from './previewOptions';

const SYSTEM_PERMISSIONS = {
  granted: 'granted',
  undetermined: 'requestable',
  denied: 'blocked',
};
const FREE_BYTES = {normal: 8e9, full: 0};

function connectBrowser(services) {
  const {appLifecycle, files, picker} = services;
  const pickNextFile = picker.pickFile;
  picker.pickFile = async () => {
    picker.nextFile = await chooseFile();
    return pickNextFile();
  };
  services.share = {
    shareFile: async ({path, mimeType}) =>
      downloadFile({
        name: path.split('/').pop(),
        mimeType,
        bytes: await files.readBytes(path),
      }),
  };
  document.addEventListener('visibilitychange', () =>
    appLifecycle.setForeground(!document.hidden),
  );
}

/**
 * Builds the preview's services from URL parameters, and the controls for changing them.
 * @param {URLSearchParams} parameters The PREVIEW_OPTIONS, and `sampleData`.
 */
export async function createPreview(parameters) {
  const options = createObservable(parseOptions(parameters));
  const {files, storage, secureStorage, clearDatabase} =
    await openBrowserDatabase();
  const input = createPreviewInput(options, files);
  const services = createFakeServices({
    files,
    storage,
    secureStorage,
    billing: await createPreviewBilling(secureStorage),
    audioSession: createFakeAudioSession(getAudioContext),
    microphone: input.microphone,
  });
  connectBrowser(services);
  connectSystemPrompts(services);
  if (parameters.has('sampleData')) {
    await seedSampleData(services, parameters.get('sampleData'));
    // A reload must not seed again over what has been recorded since.
    parameters.delete('sampleData');
    window.top.history.replaceState(null, '', `?${parameters}`);
  }

  const applyOption = {
    permission: value =>
      (services.permissions.microphone = SYSTEM_PERMISSIONS[value]),
    output: value => (services.audioSession.outputRoute = value),
    disk: value => (files.freeBytes = FREE_BYTES[value]),
    subscription(value) {
      if (value !== 'unchanged') {
        services.billing.setSubscription(createSubscription(value));
      }
    },
    billing: value => (services.billing.mode = value),
    links: value => (services.links.hasHandler = value === 'installed'),
  };
  Object.entries(options.get()).forEach(([name, value]) =>
    applyOption[name]?.(value),
  );

  function cycleBackground() {
    services.appLifecycle.setForeground(false);
    setTimeout(() => services.appLifecycle.setForeground(true), 100);
  }

  function setOption(name, value) {
    options.set({...options.get(), [name]: value});
    applyOption[name]?.(value);
    // A phone applies these through its system settings or a cable, with the same side effects.
    if (name === 'permission') {
      cycleBackground();
    } else if (name === 'output') {
      services.audioSession.interrupt('routeChange');
    }
  }

  return {services, options, input, setOption, cycleBackground, clearDatabase};
}
