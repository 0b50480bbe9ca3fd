import {StyleSheet} from 'react-native';
import {SIZES} from '../../../constants/theme';

export default StyleSheet.create({slider: {height: SIZES.touchTarget}});
