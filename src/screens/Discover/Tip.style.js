import {SIZES} from '../../constants/theme';

export default ({colors}) => ({
  topic: {flexDirection: 'row', alignItems: 'center', gap: 10},
  paragraph: {fontSize: 16, lineHeight: 24},
  steps: {gap: SIZES.gap, marginTop: 4},
  step: {flexDirection: 'row', alignItems: 'flex-start', gap: SIZES.gap},
  stepNumber: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.accentSurface,
  },
  stepText: {flex: 1, paddingTop: 2},
});
