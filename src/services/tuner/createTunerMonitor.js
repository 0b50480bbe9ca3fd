import {convertMsToSamples} from '../../domain/audio/audioFormat';
import {createTuner, IDLE_TUNER_STATE} from '../../domain/tuner/createTuner';
import {createObservable} from '../async/createObservable';

const PUBLISH_INTERVAL_SAMPLE_COUNT = convertMsToSamples(1000 / 15);

const getTargetMidi = ({reading}) => reading?.targetMidi;

/**
 * Runs a tuner and publishes its state at most 15 times a second, or at once for a new target.
 * @param {{stringMidis: number[], a4Hz: number, onInTune: () => void}} options
 */
export function createTunerMonitor({stringMidis, a4Hz, onInTune}) {
  const tuner = createTuner({stringMidis, a4Hz});
  const tunerState = createObservable(IDLE_TUNER_STATE);
  let unpublishedSampleCount = 0;

  function publishState(state) {
    if (state.confirmationCount > tunerState.get().confirmationCount) {
      onInTune();
    }
    unpublishedSampleCount = 0;
    tunerState.set(state);
  }

  return {
    /** Holds a TunerState. */
    tunerState,

    /** @param {number | null} [lockedMidi] Replaces the automatic target. */
    processSamples(samples, lockedMidi) {
      tuner.processSamples(samples, lockedMidi);
      unpublishedSampleCount += samples.length;
      const state = tuner.getState();
      if (
        unpublishedSampleCount >= PUBLISH_INTERVAL_SAMPLE_COUNT ||
        getTargetMidi(state) !== getTargetMidi(tunerState.get())
      ) {
        publishState(state);
      }
    },

    clearSignal() {
      tuner.clearSignal();
      publishState(tuner.getState());
    },
  };
}
