import {LABEL_COLUMN_WIDTH} from './rollGeometry';

export const LABEL_HEIGHT = 12;

export default ({colors}) => ({
  roll: {flex: 1, overflow: 'hidden'},
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  plot: {flex: 1, marginLeft: LABEL_COLUMN_WIDTH, overflow: 'hidden'},
  tile: {position: 'absolute'},
  sharpRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.sharpRow,
  },
  rowLabel: {
    position: 'absolute',
    left: 9,
    fontSize: 10,
    lineHeight: LABEL_HEIGHT,
  },
  gridLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.border,
  },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.accentText,
  },
  note: {
    position: 'absolute',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.noteStroke,
    backgroundColor: colors.noteFill,
  },
  activeNote: {borderWidth: 2, borderColor: colors.accent},
});
