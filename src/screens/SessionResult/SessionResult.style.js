import {SIZES} from '../../constants/theme';

export const SEEK_BAR_HEIGHT = SIZES.touchTarget;
export const DEVIATION_WIDTH = 96;

export default ({colors}) => ({
  overview: {gap: SIZES.gap, paddingBottom: 8},
  hero: {flexDirection: 'row', alignItems: 'center', gap: SIZES.margin},
  heroText: {flex: 1, gap: 4},
  change: {flexDirection: 'row', alignItems: 'center', gap: 4},

  roll: {height: 196, borderBottomWidth: 1, borderColor: colors.border},
  player: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
    paddingRight: SIZES.gap,
  },
  seekBar: {flex: 1, height: SEEK_BAR_HEIGHT},
  played: {position: 'absolute', top: 0, bottom: 0, overflow: 'hidden'},

  notesHeading: {flexDirection: 'row', alignItems: 'baseline', gap: SIZES.gap},
  conditions: {flex: 1, textAlign: 'right'},
  noteRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
  },
  currentNoteRow: {backgroundColor: colors.sharpRow},
  noteName: {minWidth: 36},
  noteCaption: {flex: 1},
  noteCents: {minWidth: 78, textAlign: 'right'},
  deviation: {width: DEVIATION_WIDTH, height: 16, justifyContent: 'center'},
  deviationTrack: {height: 4, borderRadius: 2, backgroundColor: colors.raised},
  deviationCenter: {
    position: 'absolute',
    left: DEVIATION_WIDTH / 2 - 0.5,
    width: 1,
    height: 16,
    backgroundColor: colors.mutedText,
  },
  deviationBar: {
    position: 'absolute',
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.offPitch,
  },
  hitBar: {backgroundColor: colors.inTune},

  actions: {flexDirection: 'row', gap: 10},
  action: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 8},
});
