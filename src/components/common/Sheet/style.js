import {SIZES} from '../../../constants/theme';

export default ({colors, isDark}) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: isDark ? colors.sharpRow : colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.track,
  },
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
