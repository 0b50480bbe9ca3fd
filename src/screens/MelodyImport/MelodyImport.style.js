import {SIZES} from '../../constants/theme';

export default ({colors}) => ({
  section: {gap: 6},
  filling: {flex: 1},
  shrinking: {flexShrink: 1},
  // The row scrolls to the edges of the screen.
  trackList: {marginHorizontal: -SIZES.margin},
  trackListContent: {paddingHorizontal: SIZES.margin, gap: 8},
  trackCard: {
    minWidth: 132,
    maxWidth: 176,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 9,
    paddingHorizontal: SIZES.gap,
  },
  selectedTrackCard: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  preview: {flexGrow: 1},
  previewHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.gap,
    paddingVertical: 10,
    paddingHorizontal: 14,
  },
  roll: {minHeight: 120},
  lyrics: {paddingVertical: 8, paddingHorizontal: 14},
  adjustment: {flexDirection: 'row', gap: 8},
});
