import {
  createLevelAnalyzer,
  EMPTY_LIVE_LEVELS,
} from '../../domain/meter/createLevelAnalyzer';
import {createObservable} from '../async/createObservable';

/** Analyzes a stream of samples and publishes the result of each 125 ms block. */
export function createLevelMonitor() {
  const levels = createObservable(EMPTY_LIVE_LEVELS);
  const blocks = createObservable(null);
  let analyzeSamples = null;

  function publishBlock(block, nextLevels) {
    levels.set(nextLevels);
    blocks.set(block);
  }

  return {
    /** Holds a LiveLevels. */
    levels,
    /** @type {(listener: (block: import('../../domain/meter/measureBlock').LevelBlock) => void) => () => void} */
    subscribeToBlocks: blocks.subscribe,

    processSamples(samples) {
      analyzeSamples ??= createLevelAnalyzer(publishBlock);
      analyzeSamples(samples);
    },

    /** Discards the history, so that a stopped microphone shows no stale level. */
    reset() {
      analyzeSamples = null;
      levels.set(EMPTY_LIVE_LEVELS);
    },
  };
}
