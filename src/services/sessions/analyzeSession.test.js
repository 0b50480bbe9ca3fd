import {createFakeServices} from '../../../dev/createFakeServices';
import {createTestSnapshot} from '../../../dev/sampleData/recordSimulatedSession';
import {encodeFrames} from '../../domain/pitch/pitchFrame';
import {analyzeSession} from './analyzeSession';
import {getFramesPath} from './sessionFiles';

const SNAPSHOT = createTestSnapshot(null);

/** Stores an A4 that sounds for the first half of every second. */
async function storeFrames(durationMs) {
  const {files} = createFakeServices();
  const frames = Array.from({length: durationMs / 10}, (_, index) => ({
    tMs: index * 10,
    hz: index % 100 < 50 ? 440 : 0,
  }));
  await files.writeBytes(getFramesPath(SNAPSHOT.id), encodeFrames(frames));
  return files;
}

test('a session of several frame blocks is scored whole', async () => {
  const files = await storeFrames(200_000);

  const analysis = analyzeSession(files, SNAPSHOT, 200_000);
  await jest.runAllTimersAsync();

  expect((await analysis).score.hitNoteCount).toBe(200);
});

test('frames after the end of the audio are not scored', async () => {
  const files = await storeFrames(10_000);

  const {score} = await analyzeSession(files, SNAPSHOT, 4000);

  expect(score.scoredFrameCount).toBe(200);
});
