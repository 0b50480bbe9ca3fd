import {useEffect, useEffectEvent, useState} from 'react';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {LABEL_COLUMN_WIDTH} from '../../../components/feature/pianoRoll/rollGeometry';
import {clamp} from '../../../domain/math/clamp';
import {locateTouch, panCamera} from './cameraMotion';
import {PLOT_LEFT, RULER_HEIGHT} from './canvasGeometry';

const TICK_INTERVAL_MS = 16;
// The screen margin leaves little room beyond the right edge.
const RIGHT_EDGE_INSET = 12;
const MAX_OVERSHOOT = 24;
// The distance scrolled per tick, as a share of the overshoot.
const SCROLL_GAIN = 0.15;

/** Returns how far `value` is outside an interval, negative below it. */
function getOvershoot(value, min, max) {
  'worklet';
  return clamp(value - clamp(value, min, max), -MAX_OVERSHOOT, MAX_OVERSHOOT);
}

/**
 * Scrolls while a drag is held beyond an edge of the plot.
 * @param {import('./useCanvasViewport').Camera} camera
 * @param {import('react-native-reanimated').SharedValue<{x: number, y: number}>} pointer
 * @param {(point: object) => void} onScroll Receives the point that is now under the finger.
 * @returns {(isEnabled: boolean) => void}
 */
export function useEdgeScroll(camera, pointer, onScroll) {
  const [isEnabled, setIsEnabled] = useState(false);

  const scrollAtEdge = () => {
    'worklet';
    const {x, y} = pointer.get();
    const right = PLOT_LEFT + camera.plotWidth - RIGHT_EDGE_INSET;
    const bottom = RULER_HEIGHT + camera.plotHeight;
    const overshootX = getOvershoot(x, LABEL_COLUMN_WIDTH, right);
    const overshootY = getOvershoot(y, RULER_HEIGHT, bottom);
    if (overshootX !== 0 || overshootY !== 0) {
      panCamera(camera, -overshootX * SCROLL_GAIN, -overshootY * SCROLL_GAIN);
      scheduleOnRN(onScroll, locateTouch(camera, {x, y}));
    }
  };
  const handleTick = useEffectEvent(() => scheduleOnUI(scrollAtEdge));

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const intervalId = setInterval(() => handleTick(), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isEnabled]);

  return setIsEnabled;
}
