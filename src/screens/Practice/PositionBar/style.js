import {SIZES} from '../../../constants/theme';

const createThumb = size => ({
  left: -size / 2,
  width: size,
  height: size,
  borderRadius: size / 2,
});

export default ({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: -4},
  time: {minWidth: 28},
  bar: {flex: 1, height: SIZES.touchTarget, justifyContent: 'center'},
  slider: {height: SIZES.touchTarget, justifyContent: 'center'},
  track: {
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    ...createThumb(16),
    backgroundColor: colors.text,
  },
  loopThumb: createThumb(10),
  handleTarget: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    marginLeft: -SIZES.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: 8,
    height: 24,
    borderRadius: 4,
    backgroundColor: colors.accent,
  },
});
