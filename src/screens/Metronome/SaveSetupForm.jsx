import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import uuid from 'react-native-uuid';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/common/Button';
import TextField from '../../components/common/TextField';
import {showToast} from '../../components/common/Toast/showToast';
import {MAX_PRESET_NAME_LENGTH} from '../../domain/metronome/metronomeSetup';
import {flushStore} from '../../stores/flushStore';
import {
  selectMetronomeSetup,
  upsertMetronomePreset,
} from '../../stores/slices/metronome';
import styles from './Metronome.style';

export default function SaveSetupForm() {
  const dispatch = useDispatch();
  const setup = useSelector(selectMetronomeSetup);
  const [text, setText] = useState('');
  const name = text.trim();

  async function handleSave() {
    if (name === '') {
      return;
    }
    setText('');
    Keyboard.dismiss();
    dispatch(upsertMetronomePreset({...setup, id: uuid.v4(), name}));
    if (await dispatch(flushStore())) {
      showToast('Setup saved', 'success');
    }
  }

  return (
    <View style={styles.saveForm}>
      <TextField
        isInSheet
        label="Save the current setup as"
        placeholder="Name of the piece"
        value={text}
        maxLength={MAX_PRESET_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={handleSave}
        style={styles.grow}
      />
      <Button
        isCompact
        label="Save"
        disabled={name === ''}
        onPress={handleSave}
        style={styles.saveButton}
      />
    </View>
  );
}
