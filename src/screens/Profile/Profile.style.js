import {StyleSheet} from 'react-native';
import {SIZES} from '../../constants/theme';

export default StyleSheet.create({
  subscription: {gap: SIZES.gap},
  line: {flexDirection: 'row', alignItems: 'center', gap: SIZES.gap},
  flexible: {flex: 1},
  offlineIcon: {marginHorizontal: 8},
});
