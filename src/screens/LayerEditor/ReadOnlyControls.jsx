import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import {SIZES} from '../../constants/theme';
import {createLayerCopy} from '../../domain/layers/createLayerCopy';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import styles from './LayerEditor.style';
import PlayButton from './PlayButton';

/** Says why a layer cannot be edited, and offers what can be done with it. */
export default function ReadOnlyControls({
  layer,
  restriction,
  audio,
  onUnlock,
  onPractise,
}) {
  const navigation = useNavigation();
  const {runLayerCreation} = usePremiumGate();
  const openCopy = () =>
    navigation.replaceParams({draft: createLayerCopy(layer)});

  const notices = {
    preset: {
      icon: 'eye-outline',
      message: 'Presets can’t be changed.',
      actionLabel: 'Edit a copy',
      onAction: () => runLayerCreation(openCopy),
    },
    lockedBySelf: {
      icon: 'lock',
      message: 'You prohibited editing of this layer.',
      actionLabel: 'Unlock',
      onAction: onUnlock,
    },
    lockedByAuthor: {
      icon: 'lock',
      message: `Duplicate not allowed. ${layer.author || 'Its author'} locked this layer against editing.`,
    },
  };

  return (
    <>
      <Notice {...notices[restriction]} />
      <View style={styles.row}>
        <Button
          label="Practise"
          icon="microphone"
          variant="secondary"
          onPress={onPractise}
          style={styles.fill}
        />
        <PlayButton audio={audio} size={SIZES.buttonHeight} />
      </View>
    </>
  );
}
