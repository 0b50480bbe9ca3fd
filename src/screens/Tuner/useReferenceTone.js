import {useEffect, useState} from 'react';
import {
  playReferenceTone,
  REFERENCE_TONE_DURATION_MS,
} from '../../services/audio/playReferenceTone';

// The tone reaches the microphone after the output and input latencies.
const LATENCY_ALLOWANCE_MS = 250;

/**
 * @param {AudioContext | null} context Null while the audio is stopped.
 * @returns {[{midi: number, hz: number} | null, Function]} The tone that is sounding, and its setter.
 *   Setting a tone plays it in place of the current one.
 */
export function useReferenceTone(context) {
  const [tone, setTone] = useState(null);

  useEffect(() => {
    if (context === null || tone === null) {
      return undefined;
    }
    const stopTone = playReferenceTone(context, tone.hz);
    const timeoutId = setTimeout(
      () => setTone(null),
      REFERENCE_TONE_DURATION_MS + LATENCY_ALLOWANCE_MS,
    );
    return () => {
      clearTimeout(timeoutId);
      stopTone();
    };
  }, [context, tone]);

  return [tone, setTone];
}
