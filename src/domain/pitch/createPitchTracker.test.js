import {createRandom} from '../../../dev/signals/createRandom';
import {
  synthesizeTone,
  VOICE_HARMONICS,
} from '../../../dev/signals/signalSources';
import {createPitchTracker} from './createPitchTracker';
import {convertMidiToHz} from './pitchConversion';

const SETTLING_FRAME_COUNT = 10;

const trackVoice = samples =>
  createPitchTracker({mode: 'voice'}).processSamples(samples);

function findWorstErrorCents(frames, expectedHz) {
  const errors = frames
    .slice(SETTLING_FRAME_COUNT)
    .map(({hz}) => Math.abs(1200 * Math.log2(hz / expectedHz)));
  return Math.max(...errors);
}

const convertDbToAmplitude = levelDb => Math.SQRT2 * 10 ** (levelDb / 20);

describe('voice mode', () => {
  test.each([
    ['a sine', [1]],
    ['a voice-like spectrum', VOICE_HARMONICS],
    ['a weak fundamental', [0.4, 1, 0.7, 0.3]],
  ])('reads %s within 1 cent from midi 36 to 84', (name, harmonics) => {
    const errors = Array.from({length: 49}, (_, index) => {
      const hz = convertMidiToHz(36 + index, 440);
      return findWorstErrorCents(
        trackVoice(synthesizeTone({hz, harmonics, durationMs: 250})),
        hz,
      );
    });

    expect(Math.max(...errors)).toBeLessThan(1);
  });

  test.each([85, 87, 89, 91, 93, 95, 96])(
    'reads midi %i within 1 cent',
    midi => {
      const hz = convertMidiToHz(midi, 440);

      const frames = trackVoice(
        synthesizeTone({hz, harmonics: VOICE_HARMONICS, durationMs: 250}),
      );

      expect(findWorstErrorCents(frames, hz)).toBeLessThan(1);
    },
  );

  test('emits a frame every 10 ms from the first sample', () => {
    const frames = trackVoice(synthesizeTone({hz: 220, durationMs: 200}));

    expect(frames.slice(0, 4).map(({tMs}) => tMs)).toEqual([0, 10, 20, 30]);
  });

  test('stamps a frame with the time at which its pitch sounded', () => {
    const getHz = timeMs => 200 + timeMs / 5;

    const frames = trackVoice(synthesizeTone({hz: getHz, durationMs: 500}));

    // The glide rises by 0.2 Hz per millisecond.
    expect(frames[30].hz).toBeCloseTo(getHz(300), 0);
  });

  test.each([1, 440, 1024])(
    'gives the same frames for chunks of %i samples',
    chunkLength => {
      const samples = synthesizeTone({hz: 196, durationMs: 150});
      const tracker = createPitchTracker({mode: 'voice'});

      const frames = [];
      for (let start = 0; start < samples.length; start += chunkLength) {
        frames.push(
          ...tracker.processSamples(
            samples.subarray(start, start + chunkLength),
          ),
        );
      }

      expect(frames).toEqual(trackVoice(samples));
    },
  );

  test('leaves its input unchanged', () => {
    const samples = synthesizeTone({hz: 196, durationMs: 50});
    const original = samples.slice();

    trackVoice(samples);

    expect(samples).toEqual(original);
  });

  test.each([
    [-49, true],
    [-51, false],
  ])('a tone at %i dBFS is voiced: %s', (levelDb, isVoiced) => {
    const amplitude = convertDbToAmplitude(levelDb);

    const frames = trackVoice(
      synthesizeTone({hz: 440, amplitude, durationMs: 300}),
    );

    expect(frames.at(-1).hz > 0).toBe(isVoiced);
  });

  test.each([
    ['silence', () => 0],
    ['a DC offset', () => 0.3],
    [
      'white noise',
      (
        getRandom => () =>
          getRandom() - 0.5
      )(createRandom(1)),
    ],
  ])('reports %s as unvoiced', (name, getSample) => {
    const frames = trackVoice(Float32Array.from({length: 88_200}, getSample));

    expect(frames.filter(({hz}) => hz !== 0)).toEqual([]);
  });

  test('reads a clipped tone with a DC offset', () => {
    const samples = synthesizeTone({
      hz: 220,
      amplitude: 3,
      durationMs: 300,
    }).map(sample => Math.max(-1, Math.min(1, sample + 0.4)));

    expect(findWorstErrorCents(trackVoice(samples), 220)).toBeLessThan(1);
  });
});
