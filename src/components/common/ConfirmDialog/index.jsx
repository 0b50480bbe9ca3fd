import {ScrollView, useWindowDimensions, View} from 'react-native';
import Modal from 'react-native-modal';
import {useTheme} from '../../../context/ThemeContext';
import {useStyles} from '../../../hooks/useStyles';
import Button from '../Button';
import Text from '../Text';
import createStyles from './style';

const FADE_DURATION_MS = 150;

/** Shown through `useConfirm`. */
export default function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
  onHidden,
}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {width, height} = useWindowDimensions();
  const handleCancel = () => onAnswer(false);

  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_DURATION_MS}
      animationOutTiming={FADE_DURATION_MS}
      backdropTransitionInTiming={FADE_DURATION_MS}
      backdropTransitionOutTiming={FADE_DURATION_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={0.6}
      statusBarTranslucent
      deviceWidth={width}
      deviceHeight={height}
      onModalHide={onHidden}
      onBackdropPress={handleCancel}
      onBackButtonPress={handleCancel}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.text}>
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
          <Text color="mutedText" isCentered>
            {message}
          </Text>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isCompact
          onPress={() => onAnswer(true)}
        />
        {cancelLabel && (
          <Button
            label={cancelLabel}
            variant="secondary"
            isCompact
            onPress={handleCancel}
          />
        )}
      </View>
    </Modal>
  );
}
