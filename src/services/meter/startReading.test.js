import {createObservable} from '../async/createObservable';
import {startReading} from './startReading';

const BLOCKS_PER_SECOND = 8;
// -20 dBFS.
const BLOCK = {power: 0.01, isClipped: false, hasDropout: false};

function startTestReading() {
  const blocks = createObservable(null);
  const calibration = {meterOffsetDb: 0, isMeterCalibrated: false};
  const checkpointDurationsMs = [];
  const onLimit = jest.fn();
  const {stop} = startReading(
    {subscribeToBlocks: blocks.subscribe},
    {
      id: 'reading',
      getCalibration: () => calibration,
      onProgress: () => {},
      onCheckpoint: ({reading}) =>
        checkpointDurationsMs.push(reading.durationMs),
      onLimit,
    },
  );

  function deliverBlocks(durationS) {
    for (let index = 0; index < durationS * BLOCKS_PER_SECOND; index++) {
      blocks.set(BLOCK);
    }
  }

  return {calibration, checkpointDurationsMs, deliverBlocks, onLimit, stop};
}

test('a reading just under 5 s has no result', () => {
  const {deliverBlocks, stop} = startTestReading();

  deliverBlocks(4.875);

  expect(stop()).toBeNull();
});

test('a reading of 5 s has a result', () => {
  const {deliverBlocks, stop} = startTestReading();

  deliverBlocks(5);

  expect(stop()).toMatchObject({
    reading: {durationMs: 5000, avgDb: 74},
    curve: [74, 74, 74, 74, 74],
  });
});

test('a checkpoint is reported every minute', () => {
  const {checkpointDurationsMs, deliverBlocks} = startTestReading();

  deliverBlocks(179);

  expect(checkpointDurationsMs).toEqual([60_000, 120_000]);
});

test('a calibration during the reading applies to all of it', () => {
  const {calibration, deliverBlocks, stop} = startTestReading();
  deliverBlocks(5);

  Object.assign(calibration, {meterOffsetDb: 10, isMeterCalibrated: true});
  deliverBlocks(5);

  expect(stop().reading).toMatchObject({minDb: 84, isCalibrated: true});
});

test('a reading ends at 8 hours and not before', () => {
  const {deliverBlocks, onLimit, stop} = startTestReading();

  deliverBlocks(8 * 3600 - 0.125);
  expect(onLimit).not.toHaveBeenCalled();
  deliverBlocks(10);

  expect(onLimit).toHaveBeenCalledTimes(1);
  expect(stop().curve).toHaveLength(8 * 3600);
});
