import {resetModulesForPlatform} from '../../../dev/testing/resetModulesForPlatform';

jest.mock('react-native-audio-api', () =>
  require('../../../dev/libraryFakes/audioApi'),
);

let microphone;
let fakeAudioSystem;
let handlers;

beforeEach(() => {
  resetModulesForPlatform('ios');
  ({fakeAudioSystem} = require('react-native-audio-api'));
  microphone = require('./microphone').createMicrophone();
  handlers = {onSamples: jest.fn(), onError: jest.fn()};
});

test('delivers 10 ms chunks at 44.1 kHz', async () => {
  await microphone.start(handlers);
  fakeAudioSystem.emitAudio();
  expect(handlers.onSamples.mock.calls).toEqual([[new Float32Array(441)]]);
});

test('delivers samples in a second capture', async () => {
  await microphone.start(handlers);
  await microphone.stop();
  await microphone.start(handlers);
  fakeAudioSystem.emitAudio();
  expect(handlers.onSamples).toHaveBeenCalledTimes(1);
});

test('stop releases the recorder', async () => {
  await microphone.start(handlers);
  await microphone.stop();
  expect(fakeAudioSystem.runningRecorder).toBeNull();
});

test.each(['onAudioReady', 'start'])(
  'start rejects when %s returns an error status',
  async operation => {
    fakeAudioSystem.failures[operation] = 'No input';
    await expect(microphone.start(handlers)).rejects.toThrow(
      `AudioRecorder.${operation} failed: No input`,
    );
  },
);

test('a refused second start leaves the first capture stoppable', async () => {
  await microphone.start(handlers);
  await expect(microphone.start(handlers)).rejects.toThrow('in progress');
  await microphone.stop();
  expect(fakeAudioSystem.runningRecorder).toBeNull();
});

test('reports a chunk at another sample rate as an error', async () => {
  await microphone.start(handlers);
  fakeAudioSystem.emitAudio(48_000);
  expect(handlers.onSamples).not.toHaveBeenCalled();
  expect(handlers.onError).toHaveBeenCalledWith(
    new Error('sampleRate is 48000, expected 44100'),
  );
});

test('reports an exception from onSamples, which the library would discard', async () => {
  const error = new Error('Tracker failed');
  handlers.onSamples.mockImplementation(() => {
    throw error;
  });
  await microphone.start(handlers);
  fakeAudioSystem.emitAudio();
  expect(handlers.onError).toHaveBeenCalledWith(error);
});

test('reports a recorder error', async () => {
  await microphone.start(handlers);
  fakeAudioSystem.failRecorder('Input lost');
  expect(handlers.onError).toHaveBeenCalledWith(new Error('Input lost'));
});

test('stop resolves after the system has stopped the recorder', async () => {
  await microphone.start(handlers);
  fakeAudioSystem.failRecorder('Input lost');
  await expect(microphone.stop()).resolves.toBeUndefined();
});
