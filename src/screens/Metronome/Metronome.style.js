import {StyleSheet} from 'react-native';
import {SIZES} from '../../constants/theme';

export default StyleSheet.create({
  content: {paddingBottom: 0},
  options: {gap: SIZES.gap},
  transport: {flexDirection: 'row', alignItems: 'center', gap: 20},
  transportButton: {flex: 1, minHeight: 48, paddingHorizontal: 8},
  timeSignatureButton: {flexDirection: 'row-reverse'},
  field: {flexDirection: 'row', alignItems: 'center', gap: SIZES.gap},
  grow: {flex: 1},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  chip: {flexBasis: '22%', flexGrow: 1},
  saveForm: {flexDirection: 'row', alignItems: 'flex-end', gap: 8},
  saveButton: {minHeight: 46},
  setupRow: {flexDirection: 'row', alignItems: 'center', paddingRight: 6},
});
