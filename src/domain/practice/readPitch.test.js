import {createTestLayer} from '../../../dev/testing/createTestLayer';
import {createTimeline} from '../sessions/createTimeline';
import {readPitch} from './readPitch';

const {notes} = createTestLayer([
  [67, 1000],
  [64, 1000],
]);
const timeline = createTimeline({
  notes,
  startMs: 0,
  loop: null,
  speedPct: 100,
  transposeSemitones: 0,
});

/** Reads a curve of `[midi, frameCount]` pairs. */
const readSegments = (...segments) =>
  readPitch({
    curve: segments.flatMap(([midi, frameCount]) =>
      new Array(frameCount).fill(midi),
    ),
    timeline,
    toleranceCents: 25,
  });

test('measures the deviation from the note that is due', () => {
  expect(readSegments([66, 50])).toEqual({
    midi: 66,
    targetMidi: 67,
    cents: -100,
    isInTune: false,
  });
});

test('compares a pitch held across a consonant with its own note', () => {
  expect(readSegments([67, 98], [0, 10])).toMatchObject({
    targetMidi: 67,
    isInTune: true,
  });
});

test('is null after 200 ms without a pitch', () => {
  expect(readSegments([67, 50], [0, 20])).toBeNull();
});
