import {SIZES} from '../../constants/theme';

export default ({colors}) => ({
  content: {paddingBottom: SIZES.gap},
  card: {flexGrow: 1, gap: 4},
  header: {flexDirection: 'row', alignItems: 'center', gap: SIZES.gap},
  text: {flex: 1, gap: 2},
  chevron: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  illustrationArea: {flexGrow: 1, minHeight: 64},
  // Absolute, so that the drawing's aspect ratio does not set the card's height.
  illustration: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '100%',
    maxHeight: 96,
  },
});
