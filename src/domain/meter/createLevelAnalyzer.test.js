import {
  generateSilence,
  synthesizeTone,
} from '../../../dev/signals/signalSources';
import {createLevelAnalyzer} from './createLevelAnalyzer';
import {createReadingAccumulator} from './createReadingAccumulator';
import {BAND_CENTERS_HZ} from './createSpectrumAnalyzer';
import {convertPowerToLevelDb} from './soundLevel';

function createTone({levelDbfs = -20, hz = 1000, durationMs = 1000} = {}) {
  const amplitude = Math.SQRT2 * 10 ** (levelDbfs / 20);
  return synthesizeTone({hz, amplitude, durationMs});
}

function measureSignals(signals, offsetDb = 0) {
  const accumulator = createReadingAccumulator();
  let levels;
  const analyzeSamples = createLevelAnalyzer((block, nextLevels) => {
    accumulator.addBlock(block);
    levels = nextLevels;
  });
  signals.forEach(signal => analyzeSamples(signal));
  return {
    levels,
    summary: accumulator.getSummary(offsetDb),
    curve: accumulator.getCurve(offsetDb),
  };
}

test('a 1 kHz tone at -20 dBFS reads 74 dB', () => {
  const {levels} = measureSignals([createTone()]);

  expect(convertPowerToLevelDb(levels.power, 0)).toBeCloseTo(74, 1);
});

test('the 1 kHz band holds the whole level of a 1 kHz tone', () => {
  const {bandPowers} = measureSignals([createTone()]).levels;

  const bandPower = bandPowers[BAND_CENTERS_HZ.indexOf(1000)];
  expect(convertPowerToLevelDb(bandPower, 0)).toBeCloseTo(74, 1);
});

test('there are 31 bands', () => {
  expect(measureSignals([createTone()]).levels.bandPowers).toHaveLength(31);
});

test.each(BAND_CENTERS_HZ)('a tone at %d Hz peaks in its own band', hz => {
  const {bandPowers} = measureSignals([
    createTone({hz, durationMs: 250}),
  ]).levels;

  expect(BAND_CENTERS_HZ[bandPowers.indexOf(Math.max(...bandPowers))]).toBe(hz);
});

describe('9 s at 40 dB and 1 s at 90 dB', () => {
  const {summary, curve} = measureSignals([
    createTone({levelDbfs: -54, durationMs: 9000}),
    createTone({levelDbfs: -4}),
  ]);

  test('average 80 dB', () => {
    expect(summary).toMatchObject({minDb: 40, avgDb: 80, maxDb: 90});
  });

  test('give one curve value per second', () => {
    expect(curve).toEqual([...new Array(9).fill(40), 90]);
  });
});

test.each([
  ['silence', generateSilence(44_100)],
  ['a DC offset', new Float32Array(44_100).fill(0.3)],
])('%s reads 20 dB', (_, samples) => {
  const {summary, curve} = measureSignals([samples]);

  expect(summary).toMatchObject({minDb: 20, avgDb: 20, maxDb: 20});
  expect(curve).toEqual([20]);
});

test.each([
  ['at start-up', [generateSilence(50_000), createTone()]],
  ['in a padded gap', [createTone(), generateSilence(4410), createTone()]],
])('digital silence %s does not lower the minimum', (_, signals) => {
  expect(measureSignals(signals).summary.minDb).toBe(74);
});

test('a second of digital silence after start-up counts as silence', () => {
  const {summary} = measureSignals([createTone(), generateSilence(44_100)]);

  expect(summary).toMatchObject({minDb: 20, avgDb: 71});
});

test.each([
  [-20, 18, 92],
  [-60, -40, 20],
  [-3.5, 40, 130],
])('%d dBFS with an offset of %d dB reads %d dB', (levelDbfs, offsetDb, db) => {
  const {summary} = measureSignals([createTone({levelDbfs})], offsetDb);

  expect(summary.avgDb).toBe(db);
});

test.each([
  [-4, false],
  [-3, true],
])('a tone at %d dBFS has isClipped %s', (levelDbfs, isClipped) => {
  const {levels} = measureSignals([createTone({levelDbfs})]);

  expect(levels.isClipped).toBe(isClipped);
});

test('the reading stays flagged after the live clipping flag clears', () => {
  const {levels, summary} = measureSignals([
    createTone({levelDbfs: -3}),
    createTone({durationMs: 2500}),
  ]);

  expect([levels.isClipped, summary.isClipped]).toEqual([false, true]);
});

test('the live curve drops what is older than 60 seconds', () => {
  const {curvePowers} = measureSignals([
    createTone({levelDbfs: -4, durationMs: 900}),
    ...new Array(60).fill(createTone()),
    createTone({durationMs: 100}),
  ]).levels;

  expect(convertPowerToLevelDb(Math.max(...curvePowers), 0)).toBeCloseTo(74, 1);
});
