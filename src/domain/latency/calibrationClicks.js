import {convertMsToSamples} from '../audio/audioFormat';

/** The count-in lets the user clap with the beat and not in reaction to it. */
export const COUNT_IN_CLICK_COUNT = 4;
export const MEASURED_CLICK_COUNT = 8;
/** Long enough that a clap at the maximum latency still precedes the next click. */
export const CLICK_INTERVAL_MS = 800;
/** Both clicks repeat with this period (1050 Hz), which lets the clap detector cancel them. */
export const CLICK_PERIOD_SAMPLES = 42;

const CYCLES_PER_PERIOD = {countIn: 2, measured: 1};
const CLICK_DURATION_MS = 36;
const CLICK_AMPLITUDE = 0.8;

/**
 * The clicks of a run, timed from the first.
 * @type {{kind: 'countIn' | 'measured', timeMs: number}[]}
 */
export const CALIBRATION_CLICKS = Array.from(
  {length: COUNT_IN_CLICK_COUNT + MEASURED_CLICK_COUNT},
  (_, index) => ({
    kind: index < COUNT_IN_CLICK_COUNT ? 'countIn' : 'measured',
    timeMs: index * CLICK_INTERVAL_MS,
  }),
);

/** Returns the samples of a click: a tone in a Hann window, which keeps its spectrum narrow. */
export function synthesizeCalibrationClick(kind) {
  const length = convertMsToSamples(CLICK_DURATION_MS);
  const phaseStep =
    (2 * Math.PI * CYCLES_PER_PERIOD[kind]) / CLICK_PERIOD_SAMPLES;
  return Float32Array.from({length}, (_, index) => {
    const envelope = Math.sin((Math.PI * index) / length) ** 2;
    return CLICK_AMPLITUDE * envelope * Math.sin(phaseStep * index);
  });
}
