import {
  createTestSnapshot,
  synthesizeSession,
} from '../../../dev/sampleData/recordSimulatedSession';
import {
  getSungMidi,
  SINGER_PROFILES,
} from '../../../dev/signals/simulatedSinger';
import {createTestLayer} from '../../../dev/testing/createTestLayer';
import {scoreSamples} from '../../../dev/testing/scoreSamples';
import {PRESET_LAYERS} from '../presets/presetLayers';
import {scoreSession} from '../scoring/scoreSession';
import {createSessionTimeline} from '../sessions/sessionSnapshot';
import {compareWithEarlier} from './compareWithEarlier';
import {detectOctaveShift} from './detectOctaveShift';
import {diagnoseSession} from './diagnoseSession';
import {findLowestAccuracyPhrase} from './findLowestAccuracyPhrase';

const SONG = PRESET_LAYERS.find(({id}) => id === 'preset:amazing-grace');

/** Scores a simulated singer's exact pitch, without synthesizing audio. */
function scoreSinger(snapshot, profile, transformMidi = midi => midi) {
  const timeline = createSessionTimeline(snapshot);
  const curve = Array.from({length: timeline.endMs / 10}, (_, index) =>
    transformMidi(getSungMidi(timeline, profile, index * 10), index * 10),
  );
  return scoreSession(snapshot, curve).noteScores;
}

describe('diagnosis', () => {
  test.each([
    ['flat', 'bias', -1],
    ['sharp', 'bias', 1],
    ['flatOnLeaps', 'flatOnLeaps', -1],
    ['drifting', 'drift', -1],
    ['late', 'lateOnset', 1],
  ])('the audio of a %s singer gives %s', (profileName, errorPattern, sign) => {
    const snapshot = createTestSnapshot(SONG);
    const {noteScores} = scoreSamples(
      snapshot,
      synthesizeSession(snapshot, SINGER_PROFILES[profileName]),
    );

    const diagnosis = diagnoseSession(noteScores);

    expect([diagnosis.errorPattern, Math.sign(diagnosis.amount)]).toEqual([
      errorPattern,
      sign,
    ]);
  });

  test('a singer in another key gives distantPitch', () => {
    const profile = {...SINGER_PROFILES.accurate, offsetCents: -500};

    expect(
      diagnoseSession(scoreSinger(createTestSnapshot(SONG), profile))
        .errorPattern,
    ).toBe('distantPitch');
  });

  test('a singer of another tune gives wrongNotes', () => {
    const reverseContour = midi => midi && 136 - midi;

    expect(
      diagnoseSession(
        scoreSinger(
          createTestSnapshot(SONG),
          SINGER_PROFILES.accurate,
          reverseContour,
        ),
      ).errorPattern,
    ).toBe('wrongNotes');
  });

  test('leaps that are not attempted are not called flat', () => {
    const pitches = [60, 62, 67, 60, 62, 67, 60, 62, 67, 60, 62, 67];
    const snapshot = createTestSnapshot(
      createTestLayer(pitches.map(midi => [midi, 500])),
    );

    expect(
      diagnoseSession(
        scoreSinger(snapshot, SINGER_PROFILES.accurate, midi =>
          Math.min(midi, 62.1),
        ),
      ),
    ).toBeNull();
  });

  test('an accurate singer has none on any preset', () => {
    const diagnoses = PRESET_LAYERS.map(layer =>
      diagnoseSession(
        scoreSinger(createTestSnapshot(layer), SINGER_PROFILES.accurate),
      ),
    );

    expect(diagnoses.filter(Boolean)).toEqual([]);
  });

  test('three flat notes are too few for one', () => {
    const snapshot = createTestSnapshot(
      createTestLayer([
        [60, 1000],
        [64, 1000],
        [69, 1000],
      ]),
    );

    expect(
      diagnoseSession(scoreSinger(snapshot, SINGER_PROFILES.flat)),
    ).toBeNull();
  });
});

describe('octave shift', () => {
  test.each([
    [-1200, -12],
    [1230, 12],
    [-2400, -24],
    [-700, 0],
    [0, 0],
  ])('a singer %i cents away gives %i semitones', (offsetCents, expected) => {
    const noteScores = scoreSinger(createTestSnapshot(SONG), {
      ...SINGER_PROFILES.accurate,
      offsetCents,
    });

    expect(detectOctaveShift(noteScores, 0)).toBe(expected);
  });

  test('is 0 if it would exceed the transposition limit', () => {
    expect(
      detectOctaveShift(
        scoreSinger(createTestSnapshot(SONG), SINGER_PROFILES.octaveLow),
        -13,
      ),
    ).toBe(0);
  });
});

describe('lowest-accuracy phrase', () => {
  const snapshot = createTestSnapshot(
    createTestLayer(new Array(30).fill([60, 500])),
  );

  test('loops the phrase that was out of tune, at 75% speed', () => {
    const detuneSecondPhrase = (midi, timeMs) =>
      midi > 0 && timeMs >= 7000 && timeMs < 12_000 ? midi - 0.6 : midi;
    const noteScores = scoreSinger(
      snapshot,
      SINGER_PROFILES.accurate,
      detuneSecondPhrase,
    );

    expect(findLowestAccuracyPhrase(snapshot, noteScores)).toEqual({
      startMs: 5000,
      loop: {startMs: 5000, endMs: 10_000},
      speedPct: 75,
    });
  });

  test('is null if every phrase was in tune', () => {
    expect(
      findLowestAccuracyPhrase(
        snapshot,
        scoreSinger(snapshot, SINGER_PROFILES.accurate),
      ),
    ).toBeNull();
  });
});

describe('comparison with earlier sessions', () => {
  const createSession = (day, accuracyPct, changes) => ({
    layerId: 'layer',
    startedAt: `2027-01-0${day}T10:00:00.000Z`,
    accuracyPct,
    scoredFrameCount: 100,
    speedPct: 100,
    toleranceCents: 25,
    layerNoteCount: 10,
    sungLayerNoteCount: 5,
    ...changes,
  });

  test('reports a new best and the change since the last session', () => {
    const sessions = [
      createSession(3, 87),
      createSession(2, 70),
      createSession(1, 81),
    ];

    expect(compareWithEarlier(sessions[0], sessions)).toEqual({
      standing: 'best',
      changePct: 17,
      bestPct: 81,
    });
  });

  test.each([
    ['a later date', {startedAt: '2027-02-01T10:00:00.000Z'}],
    ['another layer', {layerId: 'other'}],
    ['another tolerance', {toleranceCents: 50}],
    ['a slower speed', {speedPct: 95}],
    ['under half of the notes', {sungLayerNoteCount: 4}],
    ['no singing', {scoredFrameCount: 0}],
  ])('ignores a session with %s', (name, changes) => {
    const sessions = [createSession(2, 60), createSession(1, 99, changes)];

    expect(compareWithEarlier(sessions[0], sessions).standing).toBe('first');
  });
});
