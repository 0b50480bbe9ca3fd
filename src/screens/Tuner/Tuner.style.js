import {SIZES} from '../../constants/theme';

const NEEDLE_WIDTH = 5;
const STRING_DISC_SIZE = 50;

const centered = {alignItems: 'center', justifyContent: 'center'};

export default ({colors}) => ({
  content: {gap: 10},
  display: {flexGrow: 1, justifyContent: 'center'},

  gauge: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
  needleArm: {
    position: 'absolute',
    width: NEEDLE_WIDTH,
    marginLeft: -NEEDLE_WIDTH / 2,
  },
  needle: {borderRadius: NEEDLE_WIDTH / 2},

  readout: {gap: 2},
  note: centered,
  noteName: {flexDirection: 'row', alignItems: 'center', gap: 2},
  traceLabel: {position: 'absolute', top: 4, left: 10},

  strings: {flexDirection: 'row', justifyContent: 'center'},
  string: {flex: 1, maxWidth: 72, alignItems: 'center', gap: 2},
  stringDisc: {
    ...centered,
    width: STRING_DISC_SIZE,
    height: STRING_DISC_SIZE,
    borderRadius: STRING_DISC_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  tunedDisc: {borderWidth: 2, borderColor: colors.inTune},
  activeDisc: {borderWidth: 0},
  stringCaption: {...centered, flexDirection: 'row', gap: 2, minHeight: 16},
  hint: {
    ...centered,
    flexDirection: 'row',
    gap: SIZES.gap,
    minHeight: SIZES.touchTarget,
  },

  referenceCard: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: 14,
    paddingRight: 8,
  },
  referenceLabel: {flex: 1},
});
