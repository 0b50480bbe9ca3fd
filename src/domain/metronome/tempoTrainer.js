import {BPM_RANGE} from './metronomeSetup';

/**
 * @typedef {object} Trainer
 * @property {number} startBpm
 * @property {number} endBpm Below `startBpm` for a descending trainer.
 * @property {number} step The positive size of each change, in BPM.
 * @property {number} barsPerStep
 */

const DEFAULT_SPAN_BPM = 40;

/** @returns {Trainer} A trainer that rises from `bpm`, or to the maximum if `bpm` is near it. */
export function createDefaultTrainer(bpm) {
  const endBpm = Math.min(bpm + DEFAULT_SPAN_BPM, BPM_RANGE.max);
  return {
    startBpm: endBpm - DEFAULT_SPAN_BPM,
    endBpm,
    step: 10,
    barsPerStep: 4,
  };
}

/** Returns the number of tempos that `trainer` plays, the first and the last included. */
export function countTrainerSteps({startBpm, endBpm, step}) {
  return Math.ceil(Math.abs(endBpm - startBpm) / step) + 1;
}

/** Returns the zero-based step in effect after `barCount` whole bars. It holds at the last one. */
export function getTrainerStepIndex(trainer, barCount) {
  return Math.min(
    Math.floor(barCount / trainer.barsPerStep),
    countTrainerSteps(trainer) - 1,
  );
}

/** Returns the tempo of a step, clamped to `endBpm`. */
export function getTrainerStepBpm({startBpm, endBpm, step}, stepIndex) {
  const spanBpm = endBpm - startBpm;
  return (
    startBpm +
    Math.sign(spanBpm) * Math.min(stepIndex * step, Math.abs(spanBpm))
  );
}
