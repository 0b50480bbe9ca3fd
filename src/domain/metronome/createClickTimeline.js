import {getStartBpm} from './metronomeSetup';
import {getTrainerStepBpm, getTrainerStepIndex} from './tempoTrainer';

/**
 * @typedef {object} Click
 * @property {number} timeS On the clock of `startS`.
 * @property {'accent' | 'beat' | 'subdivision'} kind
 * @property {number} beatIndex Within the bar.
 * @property {number} subdivisionIndex Within the beat.
 * @property {number} bpm
 * @property {number | null} stepIndex The trainer's step, or null at a fixed tempo.
 */

// The least common multiple of the subdivisions.
const TICKS_PER_BEAT = 12;

/**
 * Generates the metronome's clicks in order. Each time is computed from the last tempo change and
 * an integer tick count, so rounding errors do not accumulate.
 *
 * The setup may differ between calls. A fixed tempo applies from the next tick, the subdivision
 * and the meter from the next beat, and the trainer from the next bar.
 *
 * @param {number} startS The time of the first click.
 * @returns {{takeClicks: (setup: import('./metronomeSetup').MetronomeSetup, untilS: number) => Click[]}}
 *   `takeClicks` returns the clicks before `untilS` that it has not returned yet.
 */
export function createClickTimeline(startS) {
  let bpm = null;
  let tempoStartS = startS;
  let tempoTickCount = 0;
  let tickIndex = 0;
  let beatIndex = 0;
  let ticksPerClick = TICKS_PER_BEAT;
  let activeTrainer = null;
  let trainerBarCount = 0;
  let stepIndex = null;

  const getTickTimeS = () =>
    tempoStartS + (tempoTickCount * 60) / (bpm * TICKS_PER_BEAT);

  function setTempo(nextBpm) {
    if (nextBpm !== bpm) {
      tempoStartS = getTickTimeS();
      tempoTickCount = 0;
      bpm = nextBpm;
    }
  }

  function startTrainerBar(trainer) {
    trainerBarCount = trainer === activeTrainer ? trainerBarCount + 1 : 0;
    activeTrainer = trainer;
    stepIndex = getTrainerStepIndex(trainer, trainerBarCount);
    setTempo(getTrainerStepBpm(trainer, stepIndex));
  }

  function applySetup(setup) {
    if (setup.trainer === null) {
      activeTrainer = null;
      stepIndex = null;
      setTempo(setup.bpm);
    }
    if (tickIndex > 0) {
      return;
    }
    ticksPerClick = TICKS_PER_BEAT / setup.subdivision;
    if (beatIndex >= setup.num) {
      beatIndex = 0;
    }
    if (beatIndex === 0 && setup.trainer !== null) {
      startTrainerBar(setup.trainer);
    }
  }

  function createClick(accents) {
    const beatKind = accents[beatIndex] ? 'accent' : 'beat';
    return {
      timeS: getTickTimeS(),
      kind: tickIndex === 0 ? beatKind : 'subdivision',
      beatIndex,
      subdivisionIndex: tickIndex / ticksPerClick,
      bpm,
      stepIndex,
    };
  }

  function advanceTick() {
    tempoTickCount += 1;
    tickIndex = (tickIndex + 1) % TICKS_PER_BEAT;
    if (tickIndex === 0) {
      beatIndex += 1;
    }
  }

  return {
    takeClicks(setup, untilS) {
      bpm ??= getStartBpm(setup);
      const clicks = [];
      while (getTickTimeS() < untilS) {
        applySetup(setup);
        if (tickIndex % ticksPerClick === 0) {
          clicks.push(createClick(setup.accents));
        }
        advanceTick();
      }
      return clicks;
    },
  };
}
