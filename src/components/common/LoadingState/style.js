import {StyleSheet} from 'react-native';
import {SIZES} from '../../../constants/theme';

export default StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SIZES.gap,
    padding: SIZES.margin,
  },
});
