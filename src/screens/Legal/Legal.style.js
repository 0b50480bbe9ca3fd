import {StyleSheet} from 'react-native';

export default StyleSheet.create({section: {gap: 4, marginTop: 8}});
