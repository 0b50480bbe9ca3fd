const Y_LABEL_WIDTH = 30;
const X_LABEL_WIDTH = 64;

export default ({colors}) => ({
  yAxisGutter: {paddingLeft: Y_LABEL_WIDTH},
  xAxisGutter: {paddingBottom: 16},
  plot: {flex: 1},
  layer: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
  gridLine: {
    position: 'absolute',
    left: -Y_LABEL_WIDTH,
    right: 0,
    height: 16,
    marginTop: -8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  rule: {flex: 1, height: 1, backgroundColor: colors.border},
  yLabel: {width: Y_LABEL_WIDTH},
  xLabel: {
    position: 'absolute',
    width: X_LABEL_WIDTH,
    marginLeft: -X_LABEL_WIDTH / 2,
    marginTop: 2,
    textAlign: 'center',
  },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.track,
  },
});
