import {SAMPLE_RATE_HZ} from '../audio/audioFormat';
import {createBlockBuffer} from '../audio/createBlockBuffer';
import {createBandPassFilter} from './createBandPassFilter';
import {createDifferenceFunction} from './createDifferenceFunction';
import {createLevelMeter} from './createLevelMeter';
import {createOctaveCorrector} from './createOctaveCorrector';
import {createStringPeriodCorrector} from './createStringPeriodCorrector';
import {createLagGrid, findPeriod} from './findPeriod';
import {
  FRAME_INTERVAL_MS,
  HOP_SAMPLE_COUNT,
  MIN_VOICED_LEVEL_DB,
} from './pitchFrame';
import {refinePeriod} from './refinePeriod';
import {TRACKER_MODES} from './trackerModes';

/** Returns a function that takes each hop and returns the window's frequency, or 0. */
function createFrequencyEstimator(config) {
  const measureLevel = createLevelMeter(config.integrationHopCount);
  const filterSamples = createBandPassFilter(config.passband);
  const differenceFunction = createDifferenceFunction(config);
  const lagGrid = createLagGrid(differenceFunction.maxLag);
  const correctPeriod = config.isStringInput
    ? createStringPeriodCorrector(differenceFunction)
    : period => period;

  return function estimateFrequency(hop) {
    const isAboveGate = measureLevel(hop) >= MIN_VOICED_LEVEL_DB;
    filterSamples(hop);
    differenceFunction.appendHop(hop);
    const period = correctPeriod(
      isAboveGate ? findPeriod(differenceFunction, lagGrid) : 0,
    );
    if (period === 0) {
      return 0;
    }
    const hz =
      SAMPLE_RATE_HZ /
      refinePeriod(differenceFunction, period, config.minRefinementLag);
    return hz >= config.minHz && hz <= config.maxHz ? hz : 0;
  };
}

/**
 * Creates a streaming YIN pitch tracker (de Cheveigné and Kawahara, 2002).
 * @param {{mode: 'voice' | 'tuner'}} options
 * @returns {{processSamples: (samples: Float32Array) => import('./pitchFrame').PitchFrame[]}}
 *   `samples` are finite, at 44.1 kHz and of any length. The result holds the frames that they
 *   complete, one per 10 ms.
 */
export function createPitchTracker({mode}) {
  const config = TRACKER_MODES[mode];
  const estimateFrequency = createFrequencyEstimator(config);
  const correctOctave = createOctaveCorrector();

  // A frame describes the audio `delaySampleCount` before the end of its window. Leading zeros
  // shift the hop boundaries so that this instant is a multiple of FRAME_INTERVAL_MS.
  const delaySampleCount = Math.round(
    (config.integrationHopCount * HOP_SAMPLE_COUNT + config.typicalLag) / 2,
  );
  const delayHopCount = Math.ceil(delaySampleCount / HOP_SAMPLE_COUNT);
  let nextFrameMs = (1 - delayHopCount) * FRAME_INTERVAL_MS;
  let frames = [];

  const appendSamples = createBlockBuffer(HOP_SAMPLE_COUNT, hop => {
    const hz = correctOctave(estimateFrequency(hop));
    if (hz === null) {
      return;
    }
    if (nextFrameMs >= 0) {
      frames.push({tMs: nextFrameMs, hz});
    }
    nextFrameMs += FRAME_INTERVAL_MS;
  });
  appendSamples(
    new Float32Array(delayHopCount * HOP_SAMPLE_COUNT - delaySampleCount),
  );

  return {
    processSamples(samples) {
      frames = [];
      appendSamples(samples);
      return frames;
    },
  };
}
