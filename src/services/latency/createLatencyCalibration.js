import {convertSamplesToMs} from '../../domain/audio/audioFormat';
import {
  CALIBRATION_CLICKS,
  CLICK_INTERVAL_MS,
  synthesizeCalibrationClick,
} from '../../domain/latency/calibrationClicks';
import {createClapDetector} from '../../domain/latency/createClapDetector';
import {
  CALIBRATION_DURATION_MS,
  estimateLatency,
  groupClapDelays,
} from '../../domain/latency/estimateLatency';
import {createSamplePlayer} from '../audio/createSamplePlayer';

/**
 * @typedef {object} CalibrationProgress
 * @property {number} playedClickCount The count-in included.
 * @property {boolean[]} clapFlags Whether a clap was heard, for each measured click.
 */

// The microphone's first chunks arrive in a burst, so they do not mark the present.
const WARM_UP_MS = 500;
const START_DELAY_MS = 30;

/** @type {CalibrationProgress} */
export const INITIAL_PROGRESS = createProgress(0, []);

function createProgress(playedClickCount, clapTimesMs) {
  const clapFlags = groupClapDelays(clapTimesMs).map(({length}) => length > 0);
  return {playedClickCount, clapFlags};
}

/**
 * One calibration run. As in a recording, the sample count starts and the sound is scheduled in
 * the same capture callback, so the result covers the output and the input delay.
 * @param {AudioContext} context
 * @param {object} handlers
 * @param {(progress: CalibrationProgress) => void} handlers.onProgress Called at each click and clap.
 * @param {(result: import('../../domain/latency/estimateLatency').CalibrationResult) => void} handlers.onResult
 * @returns {{processSamples: (samples: Float32Array) => void, stop: () => void}}
 */
export function createLatencyCalibration(context, {onProgress, onResult}) {
  const player = createSamplePlayer(context, {
    countIn: synthesizeCalibrationClick('countIn'),
    measured: synthesizeCalibrationClick('measured'),
  });
  const clapTimesMs = [];
  let state = 'warmingUp';
  let sampleCount = 0;
  let playedClickCount = 0;

  const reportProgress = () =>
    onProgress(createProgress(playedClickCount, clapTimesMs));

  const detectClaps = createClapDetector(timeMs => {
    clapTimesMs.push(timeMs - START_DELAY_MS);
    reportProgress();
  });

  function startMeasuring() {
    state = 'measuring';
    sampleCount = 0;
    const originS = context.currentTime + START_DELAY_MS / 1000;
    for (const {kind, timeMs} of CALIBRATION_CLICKS) {
      player.play(kind, originS + timeMs / 1000);
    }
  }

  function advanceRun(timeMs) {
    if (timeMs >= CALIBRATION_DURATION_MS) {
      state = 'finished';
      onResult(estimateLatency(clapTimesMs));
    } else if (timeMs >= playedClickCount * CLICK_INTERVAL_MS) {
      playedClickCount += 1;
      reportProgress();
    }
  }

  return {
    processSamples(samples) {
      sampleCount += samples.length;
      const elapsedMs = convertSamplesToMs(sampleCount);
      if (state === 'measuring') {
        detectClaps(samples);
        advanceRun(elapsedMs - START_DELAY_MS);
      } else if (state === 'warmingUp' && elapsedMs >= WARM_UP_MS) {
        startMeasuring();
      }
    },
    stop: player.stopAll,
  };
}
