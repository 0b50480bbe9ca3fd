import {SIZES} from '../../../constants/theme';

export default ({colors, shadows}) => ({
  ring: {
    padding: 5,
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.accentSurface,
  },
  activeRing: {boxShadow: shadows.halo},
});
