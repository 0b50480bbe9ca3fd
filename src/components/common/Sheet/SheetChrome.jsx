import {BottomSheetBackdrop} from '@gorhom/bottom-sheet';
import {View} from 'react-native';
import {useStyles} from '../../../hooks/useStyles';
import createStyles from './style';

// The library's own background and handle are announced as sliders that adjust nothing.

export function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      accessibilityHint="Closes the sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

export function Background({style}) {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

export function Handle() {
  const styles = useStyles(createStyles);
  return <View style={styles.handle} />;
}
