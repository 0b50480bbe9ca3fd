import {SIZES} from '../../constants/theme';

export default ({colors}) => ({
  group: {paddingTop: SIZES.gap},
  dayHeader: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    backgroundColor: colors.raised,
  },
  dayLabel: {flex: 1},
  rowSurface: {backgroundColor: colors.surface},
  deleteAction: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.offPitch,
  },
});
