import {convertPointToBpm, isOnScale} from './dialGeometry';
import {BPM_RANGE} from './metronomeSetup';

// A larger change between two events is a move across the gap at the bottom of the dial.
const MAX_CHANGE_BPM = (BPM_RANGE.max - BPM_RANGE.min) / 2;

/**
 * Converts the points of a drag to tempos. A drag across the dial's gap stays at its end.
 * @returns {{startDrag: Function, updateDrag: Function}} Each takes a DialPoint and returns the
 *   tempo, or null if the drag did not start on the scale.
 */
export function createDialDrag() {
  let bpm = null;

  return {
    startDrag(point) {
      bpm = isOnScale(point) ? convertPointToBpm(point) : null;
      return bpm;
    },
    updateDrag(point) {
      if (bpm === null) {
        return null;
      }
      const pointBpm = convertPointToBpm(point);
      if (Math.abs(pointBpm - bpm) <= MAX_CHANGE_BPM) {
        bpm = pointBpm;
      } else {
        bpm = pointBpm > bpm ? BPM_RANGE.min : BPM_RANGE.max;
      }
      return bpm;
    },
  };
}
