import {useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {createObservable} from '../../../services/async/createObservable';
import {advanceClock} from './rollClock';

function createPlayhead(clock) {
  const time = createObservable(0);
  return {
    clock,
    time,

    /** Reports the running time. Call it repeatedly; the clock moves smoothly in between. */
    advance(timeMs) {
      time.set(timeMs);
      advanceClock(clock, timeMs);
    },

    /** Jumps to a time and stays there. */
    seek(timeMs) {
      time.set(timeMs);
      clock.set(timeMs);
    },
  };
}

/**
 * A time in milliseconds, as a shared value for motion (`clock`) and as an observable for text (`time`).
 * The returned object is stable.
 */
export function usePlayhead() {
  const clock = useSharedValue(0);
  const [playhead] = useState(() => createPlayhead(clock));
  return playhead;
}
