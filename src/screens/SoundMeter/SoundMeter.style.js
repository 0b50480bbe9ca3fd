import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  content: {gap: 8, paddingBottom: 0},
  readout: {alignItems: 'center'},
  figureRow: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  figure: {fontSize: 88, lineHeight: 92},
  compactFigure: {fontSize: 56, lineHeight: 60},
  statusRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  status: {flex: 1},
  chartCard: {flexGrow: 1, gap: 2, paddingVertical: 10},
  chart: {flexGrow: 1, minHeight: 64},
});
