import {SIZES} from '../../constants/theme';

export default ({colors}) => ({
  flexible: {flex: 1},

  carousel: {
    flexGrow: 1,
    maxHeight: 320,
    marginHorizontal: -SIZES.margin,
    gap: 10,
  },
  page: {flexGrow: 1, paddingHorizontal: SIZES.margin},
  highlight: {flexGrow: 1},
  illustration: {flexGrow: 1, minHeight: 72, marginBottom: 8},
  drawing: {position: 'absolute'},
  dots: {flexDirection: 'row', justifyContent: 'center', gap: 6},
  dot: {width: 6, height: 6, borderRadius: 3, backgroundColor: colors.track},
  currentDot: {width: 20, backgroundColor: colors.accent},

  benefits: {gap: 10, paddingHorizontal: 8},
  compactBenefits: {gap: 3},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: 10},

  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.gap,
    paddingVertical: 10,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  // The links' touch targets are taller than their text and extend into the screen's margin.
  terms: {marginBottom: -SIZES.gap},
  links: {flexDirection: 'row', justifyContent: 'center'},
  link: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SIZES.gap,
  },
  linkText: {textDecorationLine: 'underline'},
});
