import {useEffect, useEffectEvent, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {
  refreshMicrophonePermission,
  selectMicrophoneStatus,
} from '../stores/slices/permissions';
import {useIsScreenActive} from './useIsScreenActive';

/**
 * Holds the audio engine while `isEnabled`, the screen is in front and, for a mode that opens the
 * microphone, the permission is granted. The screen stays awake meanwhile.
 *
 * @param {object} options
 * @param {import('../services/serviceTypes').AudioMode} options.mode
 * @param {boolean} [options.isEnabled]
 * @param {(samples: Float32Array) => void} [options.onSamples]
 * @param {(context: AudioContext) => void | (() => void)} [options.onStart] May return a cleanup
 *   function, which runs when the audio stops.
 * @param {(reason: import('../services/audio/createAudioEngine').StopReason | 'closed') => void} [options.onStop]
 *   Called once whenever the hold ends. 'closed' means disabled, blurred or unmounted.
 * @returns {{stopReason: 'interruption' | 'routeChange' | 'failure' | null, restart: () => void}}
 *   While `stopReason` is set, the audio stays off until `restart` or the screen's next activation.
 */
export function useAudio({mode, isEnabled = true, onSamples, onStart, onStop}) {
  const {audioEngine} = useServices();
  const dispatch = useDispatch();
  const isScreenActive = useIsScreenActive();
  const isGranted = useSelector(selectMicrophoneStatus) === 'granted';
  const [stopReason, setStopReason] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const shouldRun =
    isEnabled && isScreenActive && (mode === 'playback' || isGranted);

  const handleSamples = useEffectEvent(samples => onSamples?.(samples));
  const handleStart = useEffectEvent(context => onStart?.(context));
  const handleStop = useEffectEvent(reason => onStop?.(reason));

  useEffect(() => {
    if (!shouldRun) {
      return undefined;
    }
    let isStopped = false;
    let cleanUp;

    function finishHold(reason) {
      if (!isStopped) {
        isStopped = true;
        cleanUp?.();
        handleStop(reason);
      }
    }

    const request = audioEngine.open({
      mode,
      onSamples: samples => handleSamples(samples),
      onStart: context => {
        cleanUp = handleStart(context);
      },
      onStop: reason => {
        if (reason !== 'background' && reason !== 'replaced') {
          setStopReason(reason);
        }
        if (reason === 'failure') {
          // A revoked permission looks like a failure.
          dispatch(refreshMicrophonePermission());
        }
        finishHold(reason);
      },
    });

    return () => {
      finishHold('closed');
      request.close();
      setStopReason(null);
    };
  }, [audioEngine, dispatch, mode, shouldRun, attemptCount]);

  return {stopReason, restart: () => setAttemptCount(count => count + 1)};
}
