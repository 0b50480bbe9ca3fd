import {View} from 'react-native';
import IconButton from '../../components/common/IconButton';
import SegmentedControl from '../../components/common/SegmentedControl';
import styles from './LayerEditor.style';
import PlayButton from './PlayButton';

const TOOL_OPTIONS = [
  {value: 'draw', label: 'Draw'},
  {value: 'move', label: 'Move'},
  {value: 'erase', label: 'Erase'},
];

export default function EditorToolbar({tool, editor, audio, onToolChange}) {
  return (
    <View style={styles.toolbar}>
      <SegmentedControl
        label="Tool"
        options={TOOL_OPTIONS}
        value={tool}
        onChange={onToolChange}
        style={styles.fill}
      />
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!editor.canUndo}
        onPress={editor.undo}
      />
      <IconButton
        icon="redo"
        label="Redo"
        disabled={!editor.canRedo}
        onPress={editor.redo}
      />
      <PlayButton audio={audio} disabled={editor.melody.notes.length === 0} />
    </View>
  );
}
