import {StyleSheet} from 'react-native';
import {SIZES} from '../../../constants/theme';

export default StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  title: {flex: 1},
});
