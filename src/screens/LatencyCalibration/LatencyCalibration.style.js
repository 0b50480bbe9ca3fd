import {SIZES} from '../../constants/theme';

const centered = {alignItems: 'center', justifyContent: 'center'};

export default ({colors}) => ({
  test: {...centered, flexGrow: 1, gap: 16},
  claps: {flexDirection: 'row', gap: 8},
  clap: {
    ...centered,
    width: 24,
    height: 24,
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.track,
  },
  heardClap: {backgroundColor: colors.inTune},
  // Fits the longest message, so that the ring stays still between states.
  text: {minHeight: 120, gap: 6},
  card: {paddingBottom: 2},
  cardHeader: {flexDirection: 'row', alignItems: 'center', gap: 10},
  cardTitle: {flex: 1},
  defaultNote: {...centered, minHeight: SIZES.touchTarget},
});
