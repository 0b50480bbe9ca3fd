import {SIZES} from '../../../constants/theme';

export default ({colors, shadows}) => ({
  button: {
    minHeight: SIZES.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 4,
    borderRadius: SIZES.pillRadius,
  },
  compact: {minHeight: SIZES.touchTarget, paddingHorizontal: 16},
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.button, boxShadow: shadows.buttonGlow},
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tinted: {
    backgroundColor: colors.accentSurface,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  destructive: {borderWidth: 1, borderColor: colors.offPitch},
  plain: {minWidth: SIZES.touchTarget, paddingHorizontal: 4},
});
