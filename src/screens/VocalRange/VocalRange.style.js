import {StyleSheet} from 'react-native';
import {SIZES} from '../../constants/theme';

export default StyleSheet.create({
  heading: {gap: 4},
  resultHeading: {gap: 2, marginBottom: SIZES.gap},
  center: {flexGrow: 1, justifyContent: 'center', gap: SIZES.gap},
  ring: {alignItems: 'center'},
  largeNote: {fontSize: 48, lineHeight: 58},
  actions: {gap: 4},
  actionRow: {flexDirection: 'row', gap: SIZES.gap},
  action: {flex: 1},
});
