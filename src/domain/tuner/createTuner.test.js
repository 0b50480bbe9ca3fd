import {createRandom} from '../../../dev/signals/createRandom';
import {synthesizeTone} from '../../../dev/signals/signalSources';
import {synthesizePluck} from '../../../dev/signals/synthesizePluck';
import {
  convertToHz,
  createSilence,
  createTone,
  getFinalState,
  getStatuses,
  recordStates,
} from '../../../dev/testing/tunerDriver';
import {TUNINGS} from './tunings';

describe('target', () => {
  test('440 Hz is 31.77 cents above an A4 of 432 Hz', () => {
    const {reading} = getFinalState([createTone(69, 500)], {a4Hz: 432});

    expect(reading).toMatchObject({
      targetMidi: 69,
      targetHz: 432,
      status: 'sharp',
    });
    expect(reading.cents).toBeCloseTo(31.77, 1);
  });

  test.each(TUNINGS.slice(1))(
    'finds each string of $id within 180 ms of a pluck',
    ({id, stringMidis}) => {
      const targetMidis = stringMidis.map(midi => {
        const pluck = synthesizePluck({hz: convertToHz(midi), durationMs: 180});
        return getFinalState([createSilence(100), pluck], {tuningId: id})
          .reading?.targetMidi;
      });

      expect(targetMidis).toEqual(stringMidis);
    },
  );

  test.each([40, 45, 50, 55, 59, 64])(
    'a guitar string 150 cents below midi %i is flat',
    midi => {
      const pluck = synthesizePluck({
        hz: convertToHz(midi - 1.5),
        durationMs: 600,
      });

      const {reading} = getFinalState([pluck], {tuningId: 'guitar'});

      expect(reading).toMatchObject({targetMidi: midi, status: 'flat'});
      expect(reading.cents).toBeCloseTo(-150, 0);
    },
  );

  test('a locked string replaces the nearest one', () => {
    const {reading} = getFinalState([createTone(50, 400)], {
      tuningId: 'guitar',
      lockedMidi: 45,
    });

    expect(reading).toMatchObject({
      targetMidi: 45,
      nearestMidi: 50,
      status: 'sharp',
    });
  });

  test('a pitch that wavers midway between two notes keeps one target', () => {
    const hz = timeMs => convertToHz(69.5 + 0.06 * Math.sin(timeMs / 150));

    const states = recordStates([synthesizeTone({hz, durationMs: 2000})]);

    expect(
      new Set(states.slice(20).map(({reading}) => reading.targetMidi)).size,
    ).toBe(1);
  });
});

describe('needle', () => {
  test('stays within 2 cents during a noisy inharmonic pluck', () => {
    const getRandom = createRandom(4);
    const pluck = synthesizePluck({
      hz: 110,
      inharmonicity: 0.00005,
      durationMs: 2000,
    }).map(sample => sample + 0.02 * (getRandom() - 0.5));

    const distancesCents = recordStates([pluck])
      .slice(25)
      .map(({reading}) => Math.abs(reading.cents));

    expect(Math.max(...distancesCents)).toBeLessThan(2);
  });

  test.each([
    [40, 82.41],
    [45, 110],
  ])('stays within 2 cents at midi %i over mains hum', (midi, hz) => {
    const hum = synthesizeTone({
      hz: 50,
      amplitude: 0.01,
      harmonics: [1, 0.3, 0.3],
      durationMs: 1500,
    });
    const pluck = synthesizePluck({hz, durationMs: 1500}).map(
      (sample, index) => sample + hum[index],
    );

    const distancesCents = recordStates([pluck], {lockedMidi: midi})
      .slice(25)
      .map(({reading}) => Math.abs(reading.cents));

    expect(Math.max(...distancesCents)).toBeLessThan(2);
  });

  test('follows a step of 20 cents to within 2 cents in half a second', () => {
    const hz = timeMs => convertToHz(timeMs < 500 ? 68.8 : 69);

    const {reading} = getFinalState([synthesizeTone({hz, durationMs: 1000})]);

    expect(Math.abs(reading.cents)).toBeLessThan(2);
  });

  test('the trace has a point every 50 ms for 5 seconds', () => {
    const {traceCents} = getFinalState([
      createTone(68.8, 2000),
      createSilence(4000),
    ]);

    expect(traceCents).toHaveLength(100);
    expect(traceCents[19]).toBeCloseTo(-20, 0);
    expect(traceCents[25]).toBeNull();
  });
});

describe('in tune', () => {
  test.each([
    [-5.2, 'flat'],
    [-4.8, 'inTune'],
    [4.8, 'inTune'],
    [5.2, 'sharp'],
  ])('%f cents is %s', (cents, status) => {
    expect(
      getFinalState([createTone(69 + cents / 100, 1000)]).reading.status,
    ).toBe(status);
  });

  test('needs 30 frames within the limit', () => {
    const statuses = getStatuses(recordStates([createTone(69, 600)]));

    expect(statuses.indexOf('inTune') - statuses.indexOf('settling') + 1).toBe(
      30,
    );
  });

  test('is not reached by a note of 250 ms', () => {
    const states = recordStates([createTone(69, 250), createSilence(500)]);

    expect(getStatuses(states)).not.toContain('inTune');
  });

  test('is confirmed once while the pitch wavers around the limit', () => {
    const hz = timeMs => convertToHz(69.05 + 0.03 * Math.sin(timeMs / 200));

    expect(
      getFinalState([synthesizeTone({hz, durationMs: 4000})]).confirmationCount,
    ).toBe(1);
  });

  test('marks a string as tuned while another is played', () => {
    const signals = [createTone(40, 600), createTone(45.3, 900)];

    expect(getFinalState(signals, {tuningId: 'guitar'}).tunedMidis).toEqual([
      40,
    ]);
  });

  test('unmarks a string that goes out of tune', () => {
    const signals = [createTone(40, 600), createTone(40.3, 1000)];

    expect(getFinalState(signals, {tuningId: 'guitar'}).tunedMidis).toEqual([]);
  });
});

describe('without a signal', () => {
  const getRandom = createRandom(1);

  test.each([
    ['silence', createSilence(1000)],
    ['noise', createSilence(1000).map(() => getRandom() - 0.5)],
    [
      'hum under the level gate',
      synthesizeTone({hz: 50, amplitude: 0.003, durationMs: 1000}),
    ],
  ])('%s gives no reading', (name, samples) => {
    expect(
      recordStates([samples]).filter(({reading}) => reading !== null),
    ).toEqual([]);
  });

  test('the last reading is stale 250 ms after the note', () => {
    const {reading} = getFinalState([createTone(69, 600), createSilence(250)]);

    expect(reading).toMatchObject({targetMidi: 69, status: 'stale'});
  });

  test('the last reading is removed 2 seconds after the note', () => {
    expect(
      getFinalState([createTone(69, 600), createSilence(2000)]).reading,
    ).toBeNull();
  });
});
