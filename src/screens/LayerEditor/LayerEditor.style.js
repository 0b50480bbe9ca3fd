import {StyleSheet} from 'react-native';
import {SIZES} from '../../constants/theme';

const row = {flexDirection: 'row', alignItems: 'center', gap: 8};
// The same with and without a selection, so that the canvas does not move under a finger.
const INSPECTOR_HEIGHT = 60;

export default StyleSheet.create({
  row,
  wrappingRow: {...row, flexWrap: 'wrap'},
  fill: {flex: 1},
  action: {flexGrow: 1, flexShrink: 1},
  titleBlock: {flex: 1, marginLeft: 4},
  toolbar: {...row, gap: 6},
  melodyActions: {...row, minHeight: INSPECTOR_HEIGHT},
  inspector: {
    minHeight: INSPECTOR_HEIGHT,
    justifyContent: 'center',
    padding: 6,
  },
  lyricError: {paddingHorizontal: 8, paddingTop: 4},
  noteName: {
    ...row,
    gap: 0,
    justifyContent: 'center',
    minWidth: 56,
    minHeight: SIZES.touchTarget,
  },
  lyricBox: {paddingHorizontal: 10},
  tempoRow: {paddingBottom: 0},
  tempoSlider: {paddingHorizontal: 14},
});
