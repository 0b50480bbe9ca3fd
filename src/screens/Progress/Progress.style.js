import {StyleSheet} from 'react-native';
import {SIZES} from '../../constants/theme';

export default StyleSheet.create({
  card: {gap: 8},
  header: {flexDirection: 'row', gap: SIZES.gap},
  titles: {flex: 1, gap: 2},
  figure: {alignItems: 'flex-end'},
  legend: {flexDirection: 'row', alignItems: 'center', gap: 4},
  chart: {height: 124},
});
