import {resetModulesForPlatform} from '../../../dev/testing/resetModulesForPlatform';

jest.mock('react-native-audio-api', () =>
  require('../../../dev/libraryFakes/audioApi'),
);

let audioSession;
let fakeAudioSystem;

function loadAdapter(os) {
  resetModulesForPlatform(os);
  ({fakeAudioSystem} = require('react-native-audio-api'));
  audioSession = require('./audioSession').createAudioSession();
}

beforeEach(() => loadAdapter('ios'));
afterEach(() => jest.clearAllTimers());

describe('activation', () => {
  const CAPTURE_OPTIONS = ['defaultToSpeaker', 'allowBluetoothA2DP'];

  test.each([
    ['voice', 'playAndRecord', 'default', CAPTURE_OPTIONS],
    ['measurement', 'playAndRecord', 'measurement', CAPTURE_OPTIONS],
    ['playback', 'playback', 'default', []],
  ])(
    'the mode %s selects the category %s and the iOS mode %s',
    async (mode, iosCategory, iosMode, iosOptions) => {
      await audioSession.activate(mode);
      expect(fakeAudioSystem.sessionOptions).toMatchObject({
        iosCategory,
        iosMode,
        iosOptions,
      });
    },
  );

  test('allows haptics during voice capture', async () => {
    await audioSession.activate('voice');
    expect(fakeAudioSystem.sessionOptions.iosAllowHaptics).toBe(true);
  });

  test('returns a running 44.1 kHz context', async () => {
    expect(await audioSession.activate('playback')).toMatchObject({
      state: 'running',
      sampleRate: 44_100,
    });
  });

  test('resumes the same context after a deactivation', async () => {
    await audioSession.activate('voice');
    await audioSession.deactivate();
    await audioSession.activate('playback');
    expect(fakeAudioSystem.contexts).toMatchObject([{state: 'running'}]);
  });

  test('rejects when the system refuses the session', async () => {
    fakeAudioSystem.failures.activation = 'A call is in progress';
    await expect(audioSession.activate('voice')).rejects.toThrow('A call');
  });

  test('deactivation releases the session and the audio focus', async () => {
    await audioSession.activate('voice');
    await audioSession.deactivate();
    expect(fakeAudioSystem).toMatchObject({
      isSessionActive: false,
      isObservingInterruptions: false,
    });
  });
});

describe('getOutputRoute', () => {
  test.each([
    ['ios', ['Speaker'], 'speaker'],
    ['ios', ['Headphones'], 'wired'],
    ['ios', ['BluetoothA2DPOutput'], 'bluetooth'],
    ['ios', ['BluetoothLE'], 'bluetooth'],
    ['ios', ['AirPlay'], 'unknown'],
    ['android', ['Built-in Speaker', 'Other (18)'], 'speaker'],
    ['android', ['Built-in Speaker', 'Bluetooth SCO'], 'speaker'],
    ['android', ['Built-in Speaker', 'Wired Headset'], 'wired'],
    ['android', ['Wired Headphones', 'Bluetooth A2DP'], 'bluetooth'],
    ['android', ['Built-in Speaker', 'Other (26)'], 'bluetooth'],
    ['android', ['Built-in Speaker', 'Other (22)'], 'unknown'],
  ])('on %s, classifies %j as %s', async (os, categories, expectedRoute) => {
    loadAdapter(os);
    fakeAudioSystem.setOutputs(categories);
    expect(await audioSession.getOutputRoute()).toBe(expectedRoute);
  });
});

describe('subscribe', () => {
  const POLL_INTERVAL_MS = 1000;
  let listener;

  beforeEach(() => {
    listener = jest.fn();
  });

  test('reports the start of an interruption and not its end', async () => {
    audioSession.subscribe(listener);
    await audioSession.activate('voice');
    fakeAudioSystem.emitInterruption('began');
    fakeAudioSystem.emitInterruption('ended');
    expect(listener.mock.calls).toEqual([['interruption']]);
  });

  test("ignores the route change caused by the app's own activation", async () => {
    audioSession.subscribe(listener);
    await audioSession.activate('voice');
    expect(listener).not.toHaveBeenCalled();
  });

  test.each(['ios', 'android'])(
    'on %s, reports a removed output once',
    async os => {
      loadAdapter(os);
      fakeAudioSystem.setOutputs(['Headphones']);
      audioSession.subscribe(listener);
      fakeAudioSystem.setOutputs([], 'OldDeviceUnavailable');
      await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);
      expect(listener.mock.calls).toEqual([['routeChange']]);
    },
  );

  test('on Android, ignores a device that carries only calls', async () => {
    loadAdapter('android');
    audioSession.subscribe(listener);
    fakeAudioSystem.setOutputs(['Bluetooth SCO']);
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    expect(listener).not.toHaveBeenCalled();
  });

  test.each(['ios', 'android'])(
    'on %s, reports nothing after unsubscribing',
    async os => {
      loadAdapter(os);
      await audioSession.activate('voice');
      audioSession.subscribe(listener)();
      fakeAudioSystem.emitInterruption('began');
      fakeAudioSystem.setOutputs(['Headphones']);
      await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
      expect(listener).not.toHaveBeenCalled();
    },
  );

  test('on Android, discards a poll that finishes after unsubscribing', async () => {
    loadAdapter('android');
    const unsubscribe = audioSession.subscribe(listener);
    fakeAudioSystem.setOutputs(['Wired Headset']);
    jest.advanceTimersByTime(POLL_INTERVAL_MS);
    unsubscribe();
    await jest.advanceTimersByTimeAsync(0);
    expect(listener).not.toHaveBeenCalled();
  });
});
