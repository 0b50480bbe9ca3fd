import {SIZES} from '../../../constants/theme';

export default ({colors}) => ({
  group: {
    flexDirection: 'row',
    borderRadius: SIZES.pillRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: {flex: 1, minHeight: SIZES.touchTarget, padding: 3},
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: SIZES.pillRadius,
  },
  selected: {backgroundColor: colors.accentSurface},
});
