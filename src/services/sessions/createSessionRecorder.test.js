import {createFakeServices} from '../../../dev/createFakeServices';
import {createTestSnapshot} from '../../../dev/sampleData/recordSimulatedSession';
import {createTestLayer} from '../../../dev/testing/createTestLayer';
import {createSessionRecorder} from './createSessionRecorder';

const MINUTE = new Float32Array(60 * 44_100);

async function startRecorder({
  layer = null,
  isReferenceAudible = false,
  files,
} = {}) {
  const services = createFakeServices();
  const onStopRequest = jest.fn();
  const recorder = createSessionRecorder(files ?? services.files, {
    snapshot: createTestSnapshot(layer),
    isReferenceAudible,
    onStart() {},
    onStopRequest,
  });
  recorder.processSamples(new Float32Array(441), services.audioContext);
  await jest.advanceTimersByTimeAsync(0);
  return {recorder, onStopRequest, ...services};
}

const listTones = ({sources}) =>
  sources.map(({frequency, startS, stopS}) => [
    Math.round(frequency.value),
    ...[startS, stopS].map(s => Math.round(1000 * s)),
  ]);

test('the lead-in sounds the first note and ends 300 ms before it is due', async () => {
  const {audioContext} = await startRecorder({
    layer: createTestLayer([[69, 1000]]),
  });

  await jest.advanceTimersByTimeAsync(4000);

  expect(listTones(audioContext)).toEqual([[440, 200, 1700]]);
});

test('an audible reference follows the lead-in', async () => {
  const {audioContext} = await startRecorder({
    layer: createTestLayer([[69, 1000]]),
    isReferenceAudible: true,
  });

  await jest.advanceTimersByTimeAsync(4000);

  expect(listTones(audioContext).at(-1)).toEqual([440, 2000, 3000]);
});

test('audio reaches the file while recording continues', async () => {
  const {recorder, files} = await startRecorder();

  recorder.processSamples(new Float32Array(44_100));
  await jest.advanceTimersByTimeAsync(0);

  expect(await files.getSize('sessions/session/recording.wav')).toBe(
    44 + 88_200,
  );
});

test('asks to stop at exactly 30 minutes', async () => {
  const {recorder, onStopRequest} = await startRecorder({
    files: {writeBytes: async () => {}, appendBytes: async () => {}},
  });
  for (let minute = 0; minute < 29; minute++) {
    recorder.processSamples(MINUTE);
    await jest.advanceTimersByTimeAsync(0);
  }
  recorder.processSamples(MINUTE.subarray(1));
  const callCountBeforeLimit = onStopRequest.mock.calls.length;

  recorder.processSamples(new Float32Array(441));

  expect(callCountBeforeLimit).toBe(0);
  expect(onStopRequest.mock.calls).toEqual([['durationLimit']]);
  expect(recorder.monitor.getTimeMs()).toBe(30 * 60_000);
}, 120_000);
