import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  // The height is fixed, so that a change of font size does not resize the piano roll.
  line: {height: 28, justifyContent: 'center', marginTop: 8, marginBottom: -8},
});
