import {StyleSheet} from 'react-native';
import {SIZES} from '../../constants/theme';

export default StyleSheet.create({
  searchBox: {borderRadius: SIZES.pillRadius},
  forbiddenIcon: {opacity: 0.45},
});
