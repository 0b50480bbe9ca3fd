import {SIZES} from '../../../constants/theme';

export default ({colors, shadows, isDark}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    marginHorizontal: SIZES.margin,
    padding: 14,
    borderRadius: SIZES.radius,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: isDark ? colors.raised : colors.surface,
    boxShadow: shadows.floating,
    // A toast slides across the header, and must not take a tap from the controls under it.
    pointerEvents: 'none',
  },
  message: {flex: 1},
});
