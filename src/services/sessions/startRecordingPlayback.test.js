import {createFakeServices} from '../../../dev/createFakeServices';
import {encodePcm, encodeWavHeader} from '../../domain/audio/wav';
import {startRecordingPlayback} from './startRecordingPlayback';

const SAMPLE_COUNT = 10 * 44_100;

async function startPlayback(range) {
  const {audioContext, files} = createFakeServices();
  const ramp = Float32Array.from(
    {length: SAMPLE_COUNT},
    (_, index) => index / SAMPLE_COUNT,
  );
  await files.writeBytes('audio.wav', encodeWavHeader(SAMPLE_COUNT));
  await files.appendBytes('audio.wav', encodePcm(ramp));
  const handlers = {
    onPosition() {},
    onEnd: jest.fn(() => stopPlayback()),
    onError: jest.fn(() => stopPlayback()),
  };
  const stopPlayback = startRecordingPlayback(audioContext, files, {
    filePath: 'audio.wav',
    startMs: 0,
    endMs: 10_000,
    ...range,
    ...handlers,
  });
  return {sources: audioContext.sources, files, ...handlers};
}

test('schedules buffers without a gap or an overlap', async () => {
  const {sources} = await startPlayback();

  await jest.advanceTimersByTimeAsync(11_000);

  const gapsInSamples = sources
    .slice(1)
    .map(
      ({startS}, index) =>
        Math.round(44_100 * (startS - sources[index].startS)) -
        sources[index].buffer.length,
    );
  expect(gapsInSamples).toEqual(new Array(19).fill(0));
});

test('reads no more than 2 seconds ahead', async () => {
  const {sources} = await startPlayback();

  await jest.advanceTimersByTimeAsync(1000);

  expect(
    sources.at(-1).startS + sources.at(-1).buffer.duration,
  ).toBeLessThanOrEqual(3.1);
});

test('starts at the requested position', async () => {
  const {sources} = await startPlayback({startMs: 2500});

  await jest.advanceTimersByTimeAsync(100);

  expect(sources[0].buffer.getChannelData(0)[0]).toBeCloseTo(0.25, 3);
});

test('reports the end once', async () => {
  const {onEnd} = await startPlayback({endMs: 700});

  await jest.advanceTimersByTimeAsync(2000);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('reports a file that disappears', async () => {
  const {files, onError} = await startPlayback();

  await files.remove('audio.wav');
  await jest.advanceTimersByTimeAsync(2000);

  expect(onError).toHaveBeenCalledTimes(1);
});
