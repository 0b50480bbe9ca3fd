import {SIZES} from '../../../constants/theme';

export default ({colors}) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
    overflow: 'hidden',
  },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tinted: {
    backgroundColor: colors.accentSurface,
    borderWidth: 1,
    borderColor: colors.accent,
  },
});
