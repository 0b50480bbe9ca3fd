import {SIZES} from '../../../constants/theme';

export default ({colors, isDark}) => ({
  notice: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SIZES.gap,
    borderRadius: SIZES.radius,
    borderWidth: 1,
    borderColor: colors.noteFill,
    // The light accent colour is under 4.5:1 on the light accent surface.
    backgroundColor: isDark ? colors.accentSurface : colors.sharpRow,
  },
  message: {flex: 1, paddingVertical: 10},
});
