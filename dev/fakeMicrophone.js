import {convertMsToSamples} from '../src/domain/audio/audioFormat';
import {generateSilence} from './signals/signalSources';

const CHUNK_SAMPLE_COUNT = 441;
const TICK_INTERVAL_MS = 10;

/**
 * A microphone that delivers a signal source in real time.
 * @returns {import('../src/services/serviceTypes').Microphone} With the controls described below.
 */
export function createFakeMicrophone() {
  let source = generateSilence;
  let intervalId = null;
  let handlers = null;

  const microphone = {
    defaultLatencyMs: 0,
    defaultBluetoothLatencyMs: 200,
    typicalMeterOffsetDb: 18,

    /** 'failToStart' rejects `start`; 'stalled' delivers nothing. */
    mode: 'normal',
    isRunning: () => intervalId !== null,
    /** @param {import('./signals/signalSources').SignalSource} nextSource */
    setSource(nextSource) {
      source = nextSource;
    },
    /** Delivers samples at once, ahead of real time. */
    emitSamples: samples => handlers?.onSamples(samples),
    emitError: () => handlers?.onError(new Error('Simulated recorder error')),

    async start(nextHandlers) {
      if (microphone.mode === 'failToStart' || intervalId !== null) {
        throw new Error('The recorder is unavailable');
      }
      handlers = nextHandlers;
      const startMs = performance.now();
      let deliveredCount = 0;
      intervalId = setInterval(() => {
        const dueCount = convertMsToSamples(performance.now() - startMs);
        while (deliveredCount + CHUNK_SAMPLE_COUNT <= dueCount) {
          deliveredCount += CHUNK_SAMPLE_COUNT;
          if (microphone.mode !== 'stalled') {
            nextHandlers.onSamples(source(CHUNK_SAMPLE_COUNT));
          }
        }
      }, TICK_INTERVAL_MS);
    },

    async stop() {
      clearInterval(intervalId);
      intervalId = null;
      handlers = null;
    },
  };
  return microphone;
}
