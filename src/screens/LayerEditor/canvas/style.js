import {LABEL_COLUMN_WIDTH} from '../../../components/feature/pianoRoll/rollGeometry';
import {SIZES} from '../../../constants/theme';
import {ROW_HEIGHT} from '../../../domain/editor/editorViewport';
import {OVERVIEW_HEIGHT, RULER_HEIGHT} from './canvasGeometry';

const HANDLE_SIZE = 14;
const KNOB_SIZE = 10;

const overlay = {position: 'absolute', inset: 0, pointerEvents: 'none'};
const column = {position: 'absolute', top: 0, bottom: 0};

export default ({colors}) => {
  const line = {...column, width: 1, backgroundColor: colors.border};
  const handle = {
    position: 'absolute',
    top: (ROW_HEIGHT - HANDLE_SIZE) / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.coverNote,
  };

  return {
    card: {flex: 1},
    canvas: {flex: 1},
    content: overlay,
    ruler: {
      height: RULER_HEIGHT,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    rulerLabel: {
      position: 'absolute',
      top: 9,
      width: 48,
      marginLeft: -24,
      textAlign: 'center',
    },
    rows: {flex: 1, overflow: 'hidden'},
    plot: {flex: 1, marginLeft: LABEL_COLUMN_WIDTH, overflow: 'hidden'},
    timeLayer: {...column, left: 0},
    barLine: {...line, backgroundColor: colors.track},
    beatLine: line,
    stepLine: {...line, opacity: 0.35},

    noteFrame: {position: 'absolute', height: ROW_HEIGHT, minWidth: 4},
    selectedFrame: {zIndex: 1},
    note: {
      flex: 1,
      justifyContent: 'center',
      marginVertical: 1,
      marginRight: 1,
      borderRadius: 7,
      borderWidth: 1,
      borderColor: colors.noteStroke,
      backgroundColor: colors.noteFill,
      overflow: 'hidden',
    },
    selectedNote: {borderColor: colors.accent, backgroundColor: colors.button},
    // A fixed width makes a long lyric clip at the note's end instead of wrapping.
    lyric: {width: 320, marginLeft: 4},
    lyricAfterHandle: {width: 320, marginLeft: HANDLE_SIZE / 2 + 2},
    startHandle: {...handle, left: -HANDLE_SIZE / 2},
    endHandle: {...handle, right: -HANDLE_SIZE / 2},

    playheadArea: {...overlay, left: LABEL_COLUMN_WIDTH, overflow: 'hidden'},
    playhead: {
      ...column,
      top: RULER_HEIGHT,
      left: -1,
      width: 2,
      backgroundColor: colors.accentText,
    },
    pausedPlayhead: {opacity: 0.55},
    playheadKnob: {
      position: 'absolute',
      top: -KNOB_SIZE / 2,
      left: 1 - KNOB_SIZE / 2,
      width: KNOB_SIZE,
      height: KNOB_SIZE,
      borderRadius: KNOB_SIZE / 2,
      backgroundColor: colors.accentText,
    },

    overview: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    strip: {flex: 1, height: OVERVIEW_HEIGHT},
    thumb: {
      ...column,
      top: 4,
      bottom: 4,
      borderRadius: 6,
      borderWidth: 1,
      borderColor: colors.accent,
      backgroundColor: colors.accentSurface,
    },

    hintArea: {
      ...overlay,
      left: LABEL_COLUMN_WIDTH,
      right: LABEL_COLUMN_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
    },
    hint: {
      maxWidth: 250,
      alignItems: 'center',
      gap: 6,
      padding: SIZES.margin,
      borderRadius: SIZES.radius,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  };
};
