import {StyleSheet} from 'react-native';
import {SIZES} from '../../../constants/theme';

export default StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.gap,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: {flex: 1},
});
