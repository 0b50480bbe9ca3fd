import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  // Two lines are reserved, so that a long phrase does not resize the piano roll.
  line: {height: 48, justifyContent: 'center', marginTop: 4, marginBottom: -12},
  text: {fontSize: 18, lineHeight: 21},
});
