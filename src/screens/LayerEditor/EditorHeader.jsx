import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import Text from '../../components/common/Text';
import {formatCount} from '../../domain/format/formatText';
import styles from './LayerEditor.style';

export default function EditorHeader({
  title,
  melody,
  saving,
  isReadOnly,
  onOpenDetails,
}) {
  const navigation = useNavigation();
  const noteCount = formatCount(melody.notes.length, 'note');
  return (
    <View style={styles.row}>
      <IconButton
        icon="close"
        label="Close editor"
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
      <View style={styles.titleBlock}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title.trim() || 'New layer'}
        </Text>
        <Text variant="caption" color="mutedText" numberOfLines={1}>
          {`${noteCount} · ${Math.round(melody.tempoBpm)} BPM`}
        </Text>
      </View>
      {!isReadOnly && (
        <>
          <IconButton
            icon="tune-variant"
            label="Layer details"
            onPress={onOpenDetails}
          />
          <Button
            label="Save"
            isCompact
            aria-busy={saving.isSaving}
            onPress={saving.saveAndClose}
          />
        </>
      )}
    </View>
  );
}
