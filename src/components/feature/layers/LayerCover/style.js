import {StyleSheet} from 'react-native';

export default StyleSheet.create({cover: {overflow: 'hidden'}});
