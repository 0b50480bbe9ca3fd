import {useEffect, useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import {convertMidiToHz} from '../../domain/pitch/pitchConversion';
import {createTuner, IDLE_TUNER_STATE} from '../../domain/tuner/createTuner';
import {useAudio} from '../../hooks/useAudio';
import {createObservable} from '../../services/async/createObservable';
import {logToolPractice} from '../../stores/slices/practiceLogs';
import {useReferenceTone} from './useReferenceTone';

const PUBLISH_INTERVAL_MS = 67;

/** Returns an observable TunerState, updated 15 times a second, and pulses when a note is in tune. */
function usePublishedState(tuner, isListening) {
  const {haptics} = useServices();
  const [tunerState] = useState(() => createObservable(IDLE_TUNER_STATE));

  useEffect(() => {
    tunerState.set(tuner.getState());
    if (!isListening) {
      return undefined;
    }
    const intervalId = setInterval(() => {
      const state = tuner.getState();
      if (state.confirmationCount > tunerState.get().confirmationCount) {
        haptics.trigger('success');
      }
      tunerState.set(state);
    }, PUBLISH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [haptics, isListening, tuner, tunerState]);

  return tunerState;
}

/**
 * Listens while the screen is in front, plays reference tones, and logs the time spent.
 * @param {{tuning: import('../../domain/tuner/tunings').Tuning, a4Hz: number}} options
 */
export function useTuner({tuning: {stringMidis}, a4Hz}) {
  const dispatch = useDispatch();
  const [context, setContext] = useState(null);
  const [lockedMidi, setLockedMidi] = useState(null);
  const [tone, setTone] = useReferenceTone(context);
  const tuner = useMemo(
    () => createTuner({stringMidis, a4Hz}),
    [stringMidis, a4Hz],
  );
  const tunerState = usePublishedState(tuner, context !== null);

  const audio = useAudio({
    mode: 'voice',
    onSamples(samples) {
      if (tone === null) {
        tuner.processSamples(samples, lockedMidi);
      }
    },
    onStart(startedContext) {
      const startedAt = new Date();
      const startMs = performance.now();
      setContext(startedContext);
      return () => {
        const durationMs = performance.now() - startMs;
        dispatch(logToolPractice({kind: 'tuner', startedAt, durationMs}));
      };
    },
    onStop() {
      tuner.clearSignal();
      setContext(null);
      setTone(null);
    },
  });

  function playTone(midi) {
    tuner.clearSignal();
    setTone({midi, hz: convertMidiToHz(midi, a4Hz)});
  }

  return {
    audio,
    tunerState,
    tone,
    lockedMidi,
    playTone,
    lockString(midi) {
      setLockedMidi(midi);
      playTone(midi);
    },
    releaseString() {
      setLockedMidi(null);
      setTone(null);
    },
  };
}
