import {StyleSheet} from 'react-native';
import {SIZES} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SIZES.gap,
    paddingVertical: SIZES.gap,
  },
  fullWidthTarget: {paddingRight: 14},
  text: {flex: 1, marginLeft: 4},
  title: {alignSelf: 'flex-start', maxWidth: '100%'},
  details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 4},
  authorLine: {flexDirection: 'row', gap: 4, maxWidth: '100%'},
  author: {flexShrink: 1},
});
