import {createGapDetector} from '../../domain/audio/createGapDetector';
import {replaceNonFiniteSamples} from '../../domain/audio/replaceNonFiniteSamples';

const WATCHDOG_INTERVAL_MS = 1000;
// Counting timer ticks, not elapsed time, keeps a JavaScript stall from triggering the watchdog.
const MAX_SILENT_TICK_COUNT = 3;

/**
 * Starts the microphone and delivers a continuous stream of finite samples.
 * @param {import('../serviceTypes').Microphone} microphone
 * @param {{onSamples: (samples: Float32Array) => void, onFailure: () => void}} handlers
 *   `onFailure` is called when the microphone reports an error or stops delivering.
 * @returns {Promise<() => Promise<void>>} The function that stops the capture.
 */
export async function startCapture(microphone, {onSamples, onFailure}) {
  const detectGap = createGapDetector();
  let silentTickCount = 0;

  function handleSamples(samples) {
    silentTickCount = 0;
    const gapSampleCount = detectGap(samples.length, performance.now());
    if (gapSampleCount > 0) {
      onSamples(new Float32Array(gapSampleCount));
    }
    replaceNonFiniteSamples(samples);
    onSamples(samples);
  }

  await microphone.start({onSamples: handleSamples, onError: onFailure});

  const watchdogId = setInterval(() => {
    silentTickCount += 1;
    if (silentTickCount > MAX_SILENT_TICK_COUNT) {
      onFailure();
    }
  }, WATCHDOG_INTERVAL_MS);

  return function stopCapture() {
    clearInterval(watchdogId);
    return microphone.stop();
  };
}
