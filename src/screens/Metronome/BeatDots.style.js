import {SIZES} from '../../constants/theme';

export const SUBDIVISION_SPACING = 9;

const SUBDIVISION_SIZE = 5;
const centered = {alignItems: 'center', justifyContent: 'center'};
const circle = {...centered, borderRadius: SIZES.pillRadius};

export default ({colors}) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingVertical: 8,
  },
  beat: {
    ...centered,
    minHeight: SIZES.touchTarget,
    paddingVertical: 4,
    gap: 6,
  },
  centered,
  dot: {...circle, backgroundColor: colors.raised},
  accentedDot: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  overlay: {
    ...circle,
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
  },
  halo: {backgroundColor: colors.button},
  subdivisions: {
    flexDirection: 'row',
    gap: SUBDIVISION_SPACING - SUBDIVISION_SIZE,
  },
  subdivision: {
    ...circle,
    width: SUBDIVISION_SIZE,
    height: SUBDIVISION_SIZE,
    backgroundColor: colors.track,
  },
  marker: {position: 'absolute', left: 0, backgroundColor: colors.accent},
});
