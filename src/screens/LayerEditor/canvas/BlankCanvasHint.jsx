import {View} from 'react-native';
import IconBadge from '../../../components/common/IconBadge';
import Text from '../../../components/common/Text';
import {useStyles} from '../../../hooks/useStyles';
import createStyles from './style';

/** Touches pass through it to the canvas. */
export default function BlankCanvasHint({tool}) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.hintArea}>
      <View style={styles.hint}>
        <IconBadge icon="gesture-swipe-right" />
        <Text variant="heading" isCentered>
          Draw your first note
        </Text>
        <Text variant="detail" color="mutedText" isCentered>
          {tool === 'draw'
            ? 'Tap a row for a short note, or drag along it for a long one. Scroll and zoom with two fingers.'
            : 'Choose Draw below, then tap a row or drag along it.'}
        </Text>
      </View>
    </View>
  );
}
