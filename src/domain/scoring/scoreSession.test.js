import {createTestSnapshot} from '../../../dev/sampleData/recordSimulatedSession';
import {
  synthesizeTone,
  VOICE_HARMONICS,
} from '../../../dev/signals/signalSources';
import {createTestLayer} from '../../../dev/testing/createTestLayer';
import {scoreSamples} from '../../../dev/testing/scoreSamples';
import {LEAD_IN_MS} from '../sessions/sessionSnapshot';
import {scoreSession} from './scoreSession';

const ONE_NOTE = createTestLayer([[69, 2000]]);
const TWO_NOTES = createTestLayer([
  [69, 1000],
  [71, 1000],
]);

/** Builds a curve from `[midi, durationMs]` pairs, after a silent lead-in. */
const createCurve = (...segments) =>
  [[0, LEAD_IN_MS], ...segments].flatMap(([midi, durationMs]) =>
    new Array(durationMs / 10).fill(midi),
  );

/** Scores a voice whose deviation from A4 is `getCents(timeMs)` from the note's start, or null for silence. */
function scoreVoice(getCents, {layer = ONE_NOTE, ...overrides} = {}) {
  const hz = timeMs => {
    const cents = timeMs < LEAD_IN_MS ? null : getCents(timeMs - LEAD_IN_MS);
    return cents === null ? 0 : 440 * 2 ** (cents / 1200);
  };
  const samples = synthesizeTone({
    hz,
    harmonics: VOICE_HARMONICS,
    durationMs: 4300,
  });
  return scoreSamples(createTestSnapshot(layer, overrides), samples);
}

const createVibrato = (rateHz, extentCents) => timeMs =>
  extentCents * Math.sin((2 * Math.PI * rateHz * timeMs) / 1000);

describe('accuracy', () => {
  test('is the share of voiced frames inside notes that are within the tolerance', () => {
    const curve = createCurve([69.2, 900], [69.3, 300], [0, 800], [60, 1000]);

    expect(scoreSession(createTestSnapshot(ONE_NOTE), curve).accuracyPct).toBe(
      75,
    );
  });

  test('uses the nearest semitone in free mode', () => {
    const curve = createCurve([57.1, 1000], [64.4, 1000]);

    expect(scoreSession(createTestSnapshot(null), curve).accuracyPct).toBe(50);
  });

  test('scores no frame of a silent session', () => {
    const score = scoreSession(
      createTestSnapshot(ONE_NOTE),
      createCurve([0, 2000]),
    );

    expect(score).toMatchObject({
      scoredFrameCount: 0,
      accuracyPct: 0,
      vibrato: null,
      meanOnsetMs: null,
    });
  });

  test('follows the A4 of the snapshot', () => {
    // 440 Hz is 31.8 cents above 432 Hz.
    expect(scoreVoice(() => 0, {a4Hz: 432}).noteScores[0].cents).toBeCloseTo(
      31.8,
      0,
    );
  });

  test('scores every loop iteration', () => {
    const snapshot = createTestSnapshot(ONE_NOTE, {
      loop: {startMs: 0, endMs: 2000},
    });

    const score = scoreSession(
      snapshot,
      createCurve([69, 2000], [0, 1500], [68, 2000]),
    );

    expect(score.noteScores.map(note => note.isHit)).toEqual([true, false]);
  });
});

describe('notes hit', () => {
  test('counts a wide vibrato that is centred on the note', () => {
    expect(scoreVoice(createVibrato(5.5, 90)).hitNoteCount).toBe(1);
  });

  test('counts a note that was not sung as covered and missed', () => {
    const score = scoreSession(
      createTestSnapshot(TWO_NOTES),
      createCurve([69, 1000], [0, 1000]),
    );

    expect(score.noteScores.map(note => note.cents)).toEqual([0, null]);
  });

  test('leaves out a note that Stop cut off at its start', () => {
    const score = scoreSession(
      createTestSnapshot(TWO_NOTES),
      createCurve([69, 1100]),
    );

    expect(score.noteScores).toHaveLength(1);
  });
});

describe('vibrato', () => {
  const CASES = [4, 5.5, 8].flatMap(rateHz =>
    [20, 50, 100].map(extentCents => [rateHz, extentCents]),
  );

  test.each(CASES)(
    '%f Hz and ±%i cents is measured within 0.2 Hz and 10%%',
    (rateHz, extentCents) => {
      const {vibrato} = scoreVoice(createVibrato(rateHz, extentCents));

      expect(Math.abs(vibrato.rateHz - rateHz)).toBeLessThan(0.2);
      expect(Math.abs(vibrato.extentCents / extentCents - 1)).toBeLessThan(0.1);
    },
  );

  test.each(CASES)(
    '%f Hz and ±%i cents is one note with that rate in free mode',
    (rateHz, extentCents) => {
      const {noteScores} = scoreVoice(createVibrato(rateHz, extentCents), {
        layer: null,
      });

      expect(
        noteScores.map(note => Math.round(note.vibrato.rateHz * 2) / 2),
      ).toEqual([rateHz]);
    },
  );

  test('is measured after removing a glide', () => {
    const {vibrato} = scoreVoice(
      timeMs => timeMs / 10 + createVibrato(6, 30)(timeMs),
    );

    expect(Math.abs(vibrato.extentCents - 30)).toBeLessThan(3);
  });

  test('is measured on a note of 600 ms', () => {
    const {vibrato} = scoreVoice(createVibrato(5, 40), {
      layer: createTestLayer([[69, 600]]),
    });

    expect(Math.abs(vibrato.rateHz - 5)).toBeLessThan(0.2);
  });

  test.each([
    ['a steady note', () => 0],
    ['a glide', timeMs => timeMs / 10 - 100],
    ['a scoop', timeMs => -200 * Math.exp(-timeMs / 150)],
    ['an oscillation under ±10 cents', createVibrato(6, 7)],
    ['an oscillation under 3 Hz', createVibrato(2, 40)],
    ['an oscillation over 9 Hz', createVibrato(11, 40)],
  ])('is null for %s', (name, getCents) => {
    expect(scoreVoice(getCents).vibrato).toBeNull();
  });

  test('is null for a note under 600 ms', () => {
    expect(
      scoreVoice(createVibrato(7, 40), {layer: createTestLayer([[69, 590]])})
        .vibrato,
    ).toBeNull();
  });
});

describe('onset', () => {
  test.each([60, 125, 333])(
    'an entry from silence after %i ms is measured within 20 ms',
    delayMs => {
      const {meanOnsetMs} = scoreVoice(timeMs => (timeMs < delayMs ? null : 0));

      expect(Math.abs(meanOnsetMs - delayMs)).toBeLessThanOrEqual(20);
    },
  );

  test('a step from another pitch is measured within 20 ms', () => {
    const {meanOnsetMs} = scoreVoice(timeMs => (timeMs < 200 ? -200 : 0));

    expect(Math.abs(meanOnsetMs - 200)).toBeLessThanOrEqual(20);
  });

  test('the latency setting cancels an equal input delay', () => {
    const undelayed = scoreVoice(timeMs => (timeMs < 100 ? null : 0));

    const delayed = scoreVoice(timeMs => (timeMs < 280 ? null : 0), {
      latencyMs: 180,
    });

    expect(delayed.meanOnsetMs).toBe(undelayed.meanOnsetMs);
  });

  test('over 500 ms is a miss, which is left out of the mean', () => {
    const curve = createCurve([0, 100], [69, 900], [0, 510], [71, 490]);

    expect(scoreSession(createTestSnapshot(TWO_NOTES), curve)).toMatchObject({
      meanOnsetMs: 100,
      missedOnsetCount: 1,
    });
  });

  test('is null in free mode', () => {
    expect(
      scoreSession(createTestSnapshot(null), createCurve([69, 1000]))
        .meanOnsetMs,
    ).toBeNull();
  });
});

test('free mode splits a legato line into its held notes', () => {
  const score = scoreSession(
    createTestSnapshot(null),
    createCurve([60, 500], [61, 400], [64, 700]),
  );

  expect(
    score.noteScores.map(({midi, durationMs}) => [midi, durationMs]),
  ).toEqual([
    [60, 500],
    [61, 400],
    [64, 700],
  ]);
});
