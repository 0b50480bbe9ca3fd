import {formatDuration} from '../../../domain/format/formatText';

const ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/**
 * Makes a view an adjustable time position for screen readers.
 * @param {{label: string, timeMs: number, durationMs: number, onStep: (direction: 1 | -1) => void}} options
 */
export function getTimeSliderProps({label, timeMs, durationMs, onStep}) {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': Math.floor(durationMs / 1000),
    'aria-valuenow': Math.floor(timeMs / 1000),
    'aria-valuetext': formatDuration(timeMs),
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({nativeEvent}) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
