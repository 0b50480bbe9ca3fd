import {StyleSheet} from 'react-native';

export default StyleSheet.create({label: {marginTop: 4}});
