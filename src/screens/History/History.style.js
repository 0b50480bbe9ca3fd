import {StyleSheet} from 'react-native';
import {SIZES} from '../../constants/theme';

export default StyleSheet.create({
  usage: {marginTop: -14, marginBottom: -6},
  list: {paddingBottom: SIZES.margin},
  day: {marginTop: 0, paddingTop: 14, paddingBottom: 8},
  actions: {flexDirection: 'row', gap: 10},
  action: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 8},
});
