import {createToneSource} from '../../../dev/signals/signalSources';
import {createTuner} from '../../domain/tuner/createTuner';
import {createTunerMonitor} from './createTunerMonitor';

const CHROMATIC = {stringMidis: [], a4Hz: 440, onInTune: () => {}};
const CHUNK_SAMPLE_COUNT = 441;

/** Returns the number of 10 ms chunks of a tone that `target` takes until `isDone`. */
function countChunksUntil(target, isDone) {
  const generateTone = createToneSource({hz: 440});
  let chunkCount = 0;
  while (!isDone(chunkCount) && chunkCount < 500) {
    target.processSamples(generateTone(CHUNK_SAMPLE_COUNT));
    chunkCount += 1;
  }
  return chunkCount;
}

test('publishes a new note in the chunk in which the tuner detects it', () => {
  const tuner = createTuner(CHROMATIC);
  const monitor = createTunerMonitor(CHROMATIC);

  expect(
    countChunksUntil(monitor, () => monitor.tunerState.get().reading),
  ).toBe(countChunksUntil(tuner, () => tuner.getState().reading));
});

test('publishes a sustained note at most 15 times a second', () => {
  const monitor = createTunerMonitor(CHROMATIC);
  const listener = jest.fn();
  monitor.tunerState.subscribe(listener);

  countChunksUntil(monitor, chunkCount => chunkCount === 300);

  expect(listener.mock.calls.length).toBeGreaterThan(30);
  expect(listener.mock.calls.length).toBeLessThanOrEqual(45);
});
