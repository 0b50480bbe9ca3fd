// A fake of react-native-audio-api 0.13. Tests control it through `fakeAudioSystem`.
import {Platform} from 'react-native';

const SUCCESS = {status: 'success'};
const createError = message => ({status: 'error', message});
const subscriptions = new Set();

function emitSystemEvent(eventName, event) {
  [...subscriptions]
    .filter(({name}) => name === eventName)
    .forEach(({listener}) => listener(event));
}

export const fakeAudioSystem = {
  sessionOptions: {iosCategory: 'playback', iosMode: 'default', iosOptions: []},
  isSessionActive: false,
  // On Android, also whether the app has the audio focus.
  isObservingInterruptions: false,
  contexts: [],
  runningRecorder: null,
  outputs: [],
  // The messages with which these calls fail, if set.
  failures: {activation: null, onAudioReady: null, start: null},

  /** Delivers one chunk in the requested format, or at `sampleRate`. */
  emitAudio(sampleRate) {
    if (!fakeAudioSystem.runningRecorder?.audioListener) {
      return;
    }
    const {format, audioListener} = fakeAudioSystem.runningRecorder;
    const buffer = {
      sampleRate: sampleRate ?? format.sampleRate,
      getChannelData: () => new Float32Array(format.bufferLength),
    };
    try {
      audioListener({buffer, numFrames: format.bufferLength});
    } catch {
      // The library discards exceptions thrown by its handlers.
    }
  },

  /** Stops the recorder as the system does on an input failure. */
  failRecorder(message) {
    const recorder = fakeAudioSystem.runningRecorder;
    fakeAudioSystem.runningRecorder = null;
    recorder.errorListener?.({message});
  },

  emitInterruption(type) {
    if (fakeAudioSystem.isObservingInterruptions) {
      emitSystemEvent('interruption', {type, shouldResume: false});
    }
  },

  /** @param {string[]} categories iOS port types or Android device categories. */
  setOutputs(categories, reason = 'NewDeviceAvailable') {
    fakeAudioSystem.outputs = categories.map(category => ({
      id: category,
      category,
    }));
    if (Platform.OS === 'ios') {
      emitSystemEvent('routeChange', {reason});
    }
  },
};

export class AudioRecorder {
  format = null;
  audioListener = null;
  errorListener = null;

  onAudioReady(format, listener) {
    if (fakeAudioSystem.failures.onAudioReady) {
      return createError(fakeAudioSystem.failures.onAudioReady);
    }
    this.format = format;
    this.audioListener = listener;
    return SUCCESS;
  }

  onError(listener) {
    this.errorListener = listener;
  }

  async start() {
    const message = fakeAudioSystem.runningRecorder
      ? 'Another recording is already in progress'
      : fakeAudioSystem.failures.start;
    if (message) {
      return createError(message);
    }
    fakeAudioSystem.runningRecorder = this;
    return SUCCESS;
  }

  async stop() {
    if (fakeAudioSystem.runningRecorder !== this) {
      return createError('Recorder is not in recording state.');
    }
    fakeAudioSystem.runningRecorder = null;
    this.audioListener = null;
    this.errorListener = null;
    return SUCCESS;
  }
}

export class AudioContext {
  state = 'suspended';

  constructor({sampleRate = 48_000} = {}) {
    this.sampleRate = sampleRate;
    fakeAudioSystem.contexts.push(this);
  }

  async resume() {
    this.state = 'running';
  }

  async suspend() {
    this.state = 'suspended';
  }
}

export const AudioManager = {
  // An omitted option is reset, not kept.
  setAudioSessionOptions(options) {
    fakeAudioSystem.sessionOptions = {iosAllowHaptics: false, ...options};
    if (Platform.OS === 'ios') {
      emitSystemEvent('routeChange', {reason: 'CategoryChange'});
    }
  },

  async setAudioSessionActivity(isActive) {
    const {contexts, failures} = fakeAudioSystem;
    if (isActive && failures.activation) {
      throw new Error(failures.activation);
    }
    if (!isActive && contexts.some(({state}) => state === 'running')) {
      throw new Error('The session is busy');
    }
    fakeAudioSystem.isSessionActive = isActive;
  },

  observeAudioInterruptions(isEnabled) {
    fakeAudioSystem.isObservingInterruptions = isEnabled;
  },

  addSystemEventListener(name, listener) {
    const subscription = {name, listener};
    subscriptions.add(subscription);
    return {remove: () => subscriptions.delete(subscription)};
  },

  async getDevicesInfo() {
    const {outputs} = fakeAudioSystem;
    return {
      availableInputs: [],
      availableOutputs: outputs,
      currentInputs: [],
      currentOutputs: Platform.OS === 'ios' ? outputs : [],
    };
  },
};
