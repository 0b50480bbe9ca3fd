import {SIZES} from '../../../constants/theme';

export default ({colors}) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.accentSurface,
  },
});
