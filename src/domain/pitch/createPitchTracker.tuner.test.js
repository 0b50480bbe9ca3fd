import {createRandom} from '../../../dev/signals/createRandom';
import {synthesizeTone} from '../../../dev/signals/signalSources';
import {synthesizePluck} from '../../../dev/signals/synthesizePluck';
import {createPitchTracker} from './createPitchTracker';
import {convertHzToMidi, convertMidiToHz} from './pitchConversion';

// The window and the high-pass filter take this long to settle on B0.
const ATTACK_FRAME_COUNT = 12;

const convertToHz = midi => convertMidiToHz(midi, 440);

const mixSignals = (samples, otherSamples) =>
  samples.map((sample, index) => sample + otherSamples[index]);

/** Returns the fractional MIDI numbers of the voiced frames after the attack. */
function trackMidis(samples) {
  return createPitchTracker({mode: 'tuner'})
    .processSamples(samples)
    .slice(ATTACK_FRAME_COUNT)
    .filter(({hz}) => hz > 0)
    .map(({hz}) => convertHzToMidi(hz, 440));
}

const trackNotes = samples => [...new Set(trackMidis(samples).map(Math.round))];

test.each([
  ['a sine', [1]],
  ['a harmonic tone', [1, 0.7, 0.4, 0.2]],
])('reads %s within 0.1 cent from B0 to C7', (name, harmonics) => {
  const errorsCents = Array.from(
    {length: 74},
    (_, index) => 23 + index,
  ).flatMap(midi =>
    trackMidis(
      synthesizeTone({hz: convertToHz(midi), harmonics, durationMs: 240}),
    ).map(trackedMidi => 100 * Math.abs(trackedMidi - midi)),
  );

  expect(errorsCents.length).toBeGreaterThan(74 * 5);
  expect(Math.max(...errorsCents)).toBeLessThan(0.1);
});

describe.each([23, 28, 40, 48])('a string at midi %i', midi => {
  test.each([
    ['no fundamental', {harmonics: [0, 1, 0.7, 0.4]}],
    ['a dominant second harmonic', {harmonics: [0.15, 1, 0.15, 0.2]}],
    ['a dominant third harmonic', {harmonics: [0.15, 0.15, 1, 0.1]}],
    ['stretched partials', {inharmonicity: 0.0005}],
    [
      'odd partials that fade first',
      {getDecayDbPerS: order => (order % 2 === 1 ? 30 : 6)},
    ],
  ])('keeps its octave with %s', (name, options) => {
    const samples = synthesizePluck({
      hz: convertToHz(midi),
      durationMs: 1500,
      ...options,
    });

    expect(trackNotes(samples)).toEqual([midi]);
  });
});

describe.each([50, 60])('with mains hum at %i Hz', humHz => {
  test.each([28, 40, 43, 45, 47, 55])(
    'a string at midi %i keeps its note as it decays',
    midi => {
      const durationMs = 2000;
      const pluck = synthesizePluck({hz: convertToHz(midi), durationMs});
      const hum = synthesizeTone({
        hz: humHz,
        amplitude: 0.01,
        harmonics: [1, 0.3, 0.3],
        durationMs,
      });

      expect(trackNotes(mixSignals(pluck, hum))).toEqual([midi]);
    },
  );
});

test('a string that decays into noise does not fall to a subharmonic', () => {
  const getRandom = createRandom(2);
  const pluck = synthesizePluck({
    hz: 196,
    durationMs: 2500,
    getDecayDbPerS: () => 12,
  });

  expect(
    trackNotes(pluck.map(sample => sample + 0.15 * (getRandom() - 0.5))),
  ).toEqual([55]);
});

test.each([
  [40, 52],
  [64, 40],
])(
  'a pluck at midi %i does not hold the next one, at midi %i',
  (midi, nextMidi) => {
    const samples = Float32Array.from(
      [midi, nextMidi].flatMap(pluckMidi => [
        ...synthesizePluck({hz: convertToHz(pluckMidi), durationMs: 1000}),
      ]),
    );

    expect(Math.round(trackMidis(samples).at(-1))).toBe(nextMidi);
  },
);

test('follows a sustained tone that leaps an octave without an onset', () => {
  const samples = synthesizeTone({
    hz: timeMs => (timeMs < 600 ? 220 : 440),
    durationMs: 900,
  });

  expect(Math.round(trackMidis(samples).at(-1))).toBe(69);
});

test('follows a decaying tone that moves to a much lower note without an onset', () => {
  const samples = synthesizeTone({
    hz: timeMs => convertToHz(timeMs < 600 ? 64 : 35),
    amplitude: timeMs => 0.3 * Math.exp(-timeMs / 600),
    durationMs: 1000,
  });

  expect(Math.round(trackMidis(samples).at(-1))).toBe(35);
});
