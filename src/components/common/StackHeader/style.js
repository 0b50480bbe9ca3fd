import {StyleSheet} from 'react-native';
import {SIZES} from '../../../constants/theme';

export default StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 8},
  side: {flexGrow: 1, flexBasis: 0, minWidth: SIZES.touchTarget},
  action: {alignItems: 'flex-end'},
  title: {flexShrink: 1},
});
