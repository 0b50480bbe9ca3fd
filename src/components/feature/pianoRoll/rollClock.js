import {Easing, ReduceMotion, withTiming} from 'react-native-reanimated';

// Longer than the interval between updates, so that the motion continues until the next one.
const EXTRAPOLATION_MS = 250;

/**
 * Keeps a shared value moving in real time from `timeMs`. Call it repeatedly while time runs; set
 * the value directly to stop it.
 */
export function advanceClock(clock, timeMs) {
  clock.set(
    withTiming(timeMs + EXTRAPOLATION_MS, {
      duration: EXTRAPOLATION_MS,
      easing: Easing.linear,
      // The scrolling is the content, not decoration.
      reduceMotion: ReduceMotion.Never,
    }),
  );
}
