import {SIZES} from '../../../constants/theme';

export default ({colors, isDark}) => ({
  background: {
    borderRadius: 24,
    backgroundColor: isDark ? colors.sharpRow : colors.background,
  },
  handle: {width: 40, backgroundColor: colors.track},
  content: {paddingHorizontal: SIZES.margin, gap: SIZES.gap},
  listContent: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -10,
    marginBottom: -6,
  },
  title: {flex: 1},
});
