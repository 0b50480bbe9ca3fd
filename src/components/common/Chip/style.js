import {SIZES} from '../../../constants/theme';

export default ({colors}) => ({
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 10,
    borderRadius: SIZES.pillRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activePill: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  readOnlyPill: {borderColor: colors.border, backgroundColor: 'transparent'},
  label: {flexShrink: 1},
});
