import {SIZES} from '../../constants/theme';

export default ({colors}) => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: -1,
    paddingTop: 8,
    paddingHorizontal: 8,
    borderTopLeftRadius: SIZES.radius,
    borderTopRightRadius: SIZES.radius,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 3},
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
    overflow: 'hidden',
  },
  idleDisc: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});
