import {StyleSheet} from 'react-native';
import {SIZES} from '../../../../constants/theme';

export default StyleSheet.create({
  content: {paddingBottom: SIZES.margin},
  header: {paddingBottom: SIZES.gap},
  footer: {paddingTop: SIZES.gap},
});
