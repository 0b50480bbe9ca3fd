import {useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import {useAudio} from '../../hooks/useAudio';
import {useLatency} from '../../hooks/useLatency';
import {createObservable} from '../../services/async/createObservable';
import {startMetronome} from '../../services/metronome/startMetronome';
import {selectMetronomeSetup} from '../../stores/slices/metronome';
import {logToolPractice} from '../../stores/slices/practiceLogs';

/**
 * Plays the stored setup and logs each run.
 * @returns {{isRunning: boolean, stopReason: string | null, heardClick: object, toggle: () => void}}
 *   `heardClick` is an observable of the latest Click, or of null while stopped.
 */
export function useMetronome() {
  const store = useStore();
  const dispatch = useDispatch();
  const {latencyMs, isBluetooth} = useLatency();
  const [heardClick] = useState(() => createObservable(null));
  const [isRunning, setIsRunning] = useState(false);
  const [stopReason, setStopReason] = useState(null);

  function startRun(context) {
    const startedAt = new Date();
    const startMs = performance.now();
    const run = {kind: 'metronome', startedAt, bpmMax: 0};
    const stopMetronome = startMetronome(context, {
      getSetup: () => selectMetronomeSetup(store.getState()),
      // Only Bluetooth delays the sound enough to separate it visibly from the dots.
      outputLatencyMs: isBluetooth ? latencyMs : 0,
      onClick(click) {
        run.bpmMax = Math.max(run.bpmMax, click.bpm);
        heardClick.set(click);
      },
    });
    return function finishRun() {
      stopMetronome();
      heardClick.set(null);
      const durationMs = performance.now() - startMs;
      dispatch(logToolPractice({...run, durationMs}));
    };
  }

  useAudio({
    mode: 'playback',
    isEnabled: isRunning,
    onStart: startRun,
    onStop(reason) {
      setIsRunning(false);
      setStopReason(reason);
    },
  });

  function toggle() {
    setStopReason(null);
    setIsRunning(!isRunning);
  }

  return {isRunning, stopReason, heardClick, toggle};
}
