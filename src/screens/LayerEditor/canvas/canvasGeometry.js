import {LABEL_COLUMN_WIDTH} from '../../../components/feature/pianoRoll/rollGeometry';

export const RULER_HEIGHT = 32;
export const OVERVIEW_HEIGHT = 44;
/** The room to the left of the first visible beat, for a note's handle. */
export const PLOT_PADDING = 10;
/** The x coordinate of `scrollBeat` in the canvas. */
export const PLOT_LEFT = LABEL_COLUMN_WIDTH + PLOT_PADDING;

/** The width of a TimeLayer in beats. */
export const LAYER_BEATS = 16;

/** Returns a number of beats as a percentage of the width of a TimeLayer. */
export const convertBeatsToPercent = beatCount =>
  `${(100 * beatCount) / LAYER_BEATS}%`;
