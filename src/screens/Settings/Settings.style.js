import {StyleSheet} from 'react-native';
import {SIZES} from '../../constants/theme';

export default StyleSheet.create({
  flexible: {flex: 1},
  sliderCard: {paddingBottom: 4},
  sliderTitle: {flexDirection: 'row', gap: SIZES.gap},
  // The buttons move below the status when both do not fit in one row.
  microphoneCard: {flexDirection: 'row', flexWrap: 'wrap'},
  microphoneRow: {flexGrow: 3, flexBasis: 200},
  microphoneActions: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  microphoneAction: {flexGrow: 1},
});
