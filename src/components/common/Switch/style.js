import {SIZES} from '../../../constants/theme';

export const THUMB_TRAVEL = 20;
const THUMB_SIZE = 22;
const TRACK_PADDING = 3;

export default ({colors}) => ({
  target: {minHeight: SIZES.touchTarget, justifyContent: 'center'},
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.coverNote,
  },
});
