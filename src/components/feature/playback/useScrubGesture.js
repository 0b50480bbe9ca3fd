import {Gesture} from 'react-native-gesture-handler';
import {clamp} from '../../../domain/math/clamp';

const DRAG_SLOP = 6;

/**
 * A tap or a horizontal drag along a track of `width`. Handlers receive the position as a fraction.
 * @param {object} options
 * @param {(fraction: number) => void} [options.onStart] Receives where the finger went down.
 * @param {(fraction: number) => void} options.onMove
 * @param {(fraction: number) => void} [options.onEnd]
 */
export function useScrubGesture({
  testId,
  width,
  isEnabled = true,
  onStart,
  onMove,
  onEnd,
}) {
  const getFraction = x => clamp(x / width, 0, 1);

  const pan = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .enabled(isEnabled)
    // A vertical drag belongs to the list around the track.
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-2 * DRAG_SLOP, 2 * DRAG_SLOP])
    .onStart(({x, translationX}) => onStart?.(getFraction(x - translationX)))
    .onUpdate(({x}) => onMove(getFraction(x)))
    .onEnd(({x}) => onEnd?.(getFraction(x)));

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(isEnabled)
    .onStart(({x}) => {
      onStart?.(getFraction(x));
      onMove(getFraction(x));
      onEnd?.(getFraction(x));
    });

  return Gesture.Race(pan, tap);
}
