import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import ListCell from '../../components/common/ListCell';
import ListRow from '../../components/common/ListRow';
import Sheet from '../../components/common/Sheet';
import {SIZES} from '../../constants/theme';
import {useConfirm} from '../../context/ConfirmContext';
import {formatSetup} from '../../domain/metronome/metronomeText';
import {flushStore} from '../../stores/flushStore';
import {
  loadSetup,
  removeMetronomePreset,
  selectMetronomePresets,
} from '../../stores/slices/metronome';
import styles from './Metronome.style';
import SaveSetupForm from './SaveSetupForm';

export default function SavedSetupsSheet({isVisible, onClose}) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const insets = useSafeAreaInsets();
  const presets = useSelector(selectMetronomePresets);

  function handleLoad(preset) {
    dispatch(loadSetup(preset));
    onClose();
  }

  async function handleDelete({id, name}) {
    const isConfirmed = await confirm({
      title: 'Delete this setup?',
      message: `“${name}” will be removed from your saved setups.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(removeMetronomePreset(id));
      dispatch(flushStore());
    }
  }

  const renderPreset = ({item: preset, index}) => (
    <ListCell isFirst={index === 0} isLast={index === presets.length - 1}>
      <View style={styles.setupRow}>
        <ListRow
          icon="metronome"
          title={preset.name}
          subtitle={formatSetup(preset)}
          aria-label={`Load ${preset.name}, ${formatSetup(preset)}`}
          trailing={null}
          onPress={() => handleLoad(preset)}
          style={styles.grow}
        />
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          label={`Delete ${preset.name}`}
          onPress={() => handleDelete(preset)}
        />
      </View>
    </ListCell>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title="Saved setups"
      hasOwnList
      onClose={onClose}>
      <SaveSetupForm />
      {presets.length === 0 ? (
        <EmptyState
          icon="bookmark-outline"
          title="No saved setups yet"
          message="Save the tempo, time signature, accents and trainer of a piece, and bring them back with one tap."
        />
      ) : (
        <BottomSheetFlatList
          data={presets}
          keyExtractor={({id}) => id}
          renderItem={renderPreset}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{paddingBottom: insets.bottom + SIZES.margin}}
        />
      )}
    </Sheet>
  );
}
