import {useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import {convertMidiToHz} from '../../domain/pitch/pitchConversion';
import {useAudio} from '../../hooks/useAudio';
import {createTunerMonitor} from '../../services/tuner/createTunerMonitor';
import {logToolPractice} from '../../stores/slices/practiceLogs';
import {useReferenceTone} from './useReferenceTone';

/**
 * Listens while the screen is in front, plays reference tones, and logs the time spent.
 * @param {{tuning: import('../../domain/tuner/tunings').Tuning, a4Hz: number}} options
 */
export function useTuner({tuning: {stringMidis}, a4Hz}) {
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const [context, setContext] = useState(null);
  const [lockedMidi, setLockedMidi] = useState(null);
  const [tone, setTone] = useReferenceTone(context);
  const monitor = useMemo(
    () =>
      createTunerMonitor({
        stringMidis,
        a4Hz,
        onInTune: () => haptics.trigger('success'),
      }),
    [stringMidis, a4Hz, haptics],
  );

  const audio = useAudio({
    mode: 'voice',
    onSamples(samples) {
      if (tone === null) {
        monitor.processSamples(samples, lockedMidi);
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
      monitor.clearSignal();
      setContext(null);
      setTone(null);
    },
  });

  function playTone(midi) {
    monitor.clearSignal();
    setTone({midi, hz: convertMidiToHz(midi, a4Hz)});
  }

  return {
    audio,
    tunerState: monitor.tunerState,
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
