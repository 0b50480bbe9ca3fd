export const PIXELS_PER_MS = 0.064;
export const TILE_DURATION_MS = 1000;
export const TILE_WIDTH = TILE_DURATION_MS * PIXELS_PER_MS;
export const LABEL_COLUMN_WIDTH = 34;

// A transposed layer reaches two octaves beyond the layer range.
export const TOP_MIDI = 124;
export const BOTTOM_MIDI = 8;

/** Returns the y coordinate of a pitch, measured from TOP_MIDI. */
export function getPitchY(midi, rowHeight) {
  'worklet';
  return (TOP_MIDI - midi) * rowHeight;
}
