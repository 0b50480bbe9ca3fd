import {SIZES} from '../../../constants/theme';

export default ({colors}) => ({
  card: {
    borderRadius: SIZES.radius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: {padding: 14},
});
