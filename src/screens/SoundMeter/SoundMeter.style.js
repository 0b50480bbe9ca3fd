import {StyleSheet} from 'react-native';
import {SIZES} from '../../constants/theme';

export default StyleSheet.create({
  content: {gap: 8, paddingBottom: 0},
  readout: {alignItems: 'center'},
  figureRow: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  figure: {fontSize: 88, lineHeight: 92},
  compactFigure: {fontSize: 56, lineHeight: 60},
  statusRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  status: {flexShrink: 1},
  recalibrateButton: {position: 'absolute', right: 0},
  chartCard: {flexGrow: 1, gap: 4, paddingVertical: 10},
  chart: {flexGrow: 1, minHeight: 62},
});
