import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  tile: {flex: 1, gap: 4, padding: 12, paddingRight: 4},
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 4,
  },
  value: {fontSize: 21, lineHeight: 26},
});
