import {useRef, useState} from 'react';
import {useAudio} from '../../hooks/useAudio';
import {
  createLatencyCalibration,
  INITIAL_PROGRESS,
} from '../../services/latency/createLatencyCalibration';

/**
 * Runs the clap test. `result` is null until a run ends, and then a CalibrationResult whose
 * `failure` may also be 'interrupted' or 'microphoneFailed'.
 * @param {(latencyMs: number) => void} onMeasured Called for an accepted run only.
 */
export function useLatencyCalibration(onMeasured) {
  const calibrationRef = useRef(null);
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [result, setResult] = useState(null);

  function handleResult(nextResult) {
    setIsRunning(false);
    setResult(nextResult);
    if (!nextResult.failure) {
      onMeasured(nextResult.latencyMs);
    }
  }

  function reset() {
    setIsRunning(false);
    setProgress(INITIAL_PROGRESS);
    setResult(null);
  }

  useAudio({
    mode: 'voice',
    isEnabled: isRunning,
    onStart(context) {
      const calibration = createLatencyCalibration(context, {
        onProgress: setProgress,
        onResult: handleResult,
      });
      calibrationRef.current = calibration;
      return () => {
        calibration.stop();
        calibrationRef.current = null;
      };
    },
    onSamples: samples => calibrationRef.current?.processSamples(samples),
    onStop(reason) {
      // It is still running unless it finished or the user cancelled it.
      if (isRunning) {
        handleResult({
          failure: reason === 'failure' ? 'microphoneFailed' : 'interrupted',
        });
      }
    },
  });

  function start() {
    reset();
    setIsRunning(true);
  }

  return {isRunning, progress, result, start, reset};
}
