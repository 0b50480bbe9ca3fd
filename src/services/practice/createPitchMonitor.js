import {
  convertMsToSamples,
  convertSamplesToMs,
} from '../../domain/audio/audioFormat';
import {createBlockBuffer} from '../../domain/audio/createBlockBuffer';
import {computeLevelDb} from '../../domain/audio/level';
import {appendFrames} from '../../domain/pitch/createPitchCurve';
import {createPitchTracker} from '../../domain/pitch/createPitchTracker';
import {MIN_VOICED_LEVEL_DB} from '../../domain/pitch/pitchFrame';
import {readPitch} from '../../domain/practice/readPitch';
import {createObservable} from '../async/createObservable';

const CURVE_INTERVAL_MS = 28;
const READOUT_INTERVAL_MS = 68;
const WAVEFORM_BAR_MS = 70;
const WAVEFORM_BAR_COUNT = 60;
const QUIET_BAR_COUNT = 20;

/** Returns a function that tells whether `intervalMs` has passed since it last returned true. */
function createThrottle(intervalMs) {
  let lastMs = -Infinity;
  return function isDue(nowMs) {
    if (nowMs - lastMs < intervalMs) {
      return false;
    }
    lastMs = nowMs;
    return true;
  };
}

/**
 * Tracks the pitch of a stream of samples and publishes what the live view shows. Publishing is
 * throttled by the wall clock, so a backlog of samples skips drawing and never analysis.
 * @param {{a4Hz: number, toleranceCents: number, latencyMs?: number, timeline?: import('../../domain/sessions/createTimeline').Timeline | null}} options
 */
export function createPitchMonitor({
  a4Hz,
  toleranceCents,
  latencyMs = 0,
  timeline = null,
}) {
  const tracker = createPitchTracker({mode: 'voice'});
  const source = {curve: [], timeline, toleranceCents};
  const isCurveDue = createThrottle(CURVE_INTERVAL_MS);
  const isReadoutDue = createThrottle(READOUT_INTERVAL_MS);
  let sampleCount = 0;
  let levelsDb = new Array(WAVEFORM_BAR_COUNT).fill(-Infinity);

  const frameCount = createObservable(0);
  const readout = createObservable({
    timeMs: 0,
    reading: null,
    levelsDb,
    isTooQuiet: false,
  });

  const measureLevels = createBlockBuffer(
    convertMsToSamples(WAVEFORM_BAR_MS),
    block => {
      levelsDb = [...levelsDb.slice(1), computeLevelDb(block)];
    },
  );

  const getTimeMs = () => convertSamplesToMs(sampleCount);

  function publishReadout() {
    const isTooQuiet =
      getTimeMs() >= QUIET_BAR_COUNT * WAVEFORM_BAR_MS &&
      Math.max(...levelsDb.slice(-QUIET_BAR_COUNT)) < MIN_VOICED_LEVEL_DB;
    readout.set({
      timeMs: getTimeMs(),
      reading: readPitch(source),
      levelsDb,
      isTooQuiet,
    });
  }

  return {
    /** @type {import('../../domain/pianoRoll/buildCurvePaths').CurveSource} Its curve grows in place. */
    source,
    /** The length of `source.curve`, about 30 times a second. */
    frameCount,
    /** The figures for text and the waveform, at most 15 times a second. */
    readout,
    getTimeMs,

    /** @returns {import('../../domain/pitch/pitchFrame').PitchFrame[]} Not shifted by the latency. */
    processSamples(samples) {
      const frames = tracker.processSamples(samples);
      appendFrames(source.curve, frames, {a4Hz, latencyMs});
      measureLevels(samples);
      sampleCount += samples.length;

      const nowMs = performance.now();
      if (isCurveDue(nowMs)) {
        frameCount.set(source.curve.length);
      }
      if (isReadoutDue(nowMs)) {
        publishReadout();
      }
      return frames;
    },
  };
}
