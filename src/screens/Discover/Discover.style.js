import {SIZES} from '../../constants/theme';

export const CARD_WIDTH = 148;

export default ({colors}) => ({
  dailyCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.gap,
    padding: 18,
    borderRadius: SIZES.radius,
    overflow: 'hidden',
  },
  dailyText: {flex: 1, gap: 2},
  eyebrow: {textTransform: 'uppercase', fontSize: 12},
  playDisc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.onAccent,
  },
  sectionHeader: {flexDirection: 'row', alignItems: 'center', gap: SIZES.gap},
  sectionTitle: {flex: 1},
  // The row scrolls under the screen's margins.
  cardRow: {marginHorizontal: -SIZES.margin},
  cardRowContent: {paddingHorizontal: SIZES.margin, gap: 10},
  card: {width: CARD_WIDTH},
  cardTitle: {marginTop: 8},
  rangeFit: {flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2},
});
