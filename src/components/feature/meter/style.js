import {StyleSheet} from 'react-native';
import {SIZES} from '../../../constants/theme';

export default StyleSheet.create({
  note: {flexDirection: 'row', alignItems: 'center', gap: 8},
  noteText: {flex: 1},
  details: {gap: SIZES.gap},
  curveCard: {minHeight: 170, justifyContent: 'center'},
  curve: {height: 140},
});
