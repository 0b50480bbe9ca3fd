import {useState} from 'react';
import {Keyboard, View} from 'react-native';
import Card from '../../components/common/Card';
import Chip from '../../components/common/Chip';
import Icon from '../../components/common/Icon';
import IconButton from '../../components/common/IconButton';
import Text from '../../components/common/Text';
import TextField from '../../components/common/TextField';
import {showToast} from '../../components/common/Toast/showToast';
import Touchable from '../../components/common/Touchable';
import {countCharacters, LAYER_LIMITS} from '../../domain/layers/layerRules';
import {formatNoteName} from '../../domain/pitch/noteNames';
import {VIOLATION_MESSAGES} from './editorText';
import styles from './LayerEditor.style';

function MelodyActions({isEmpty, onAddNote, onStartLyrics, onPractise}) {
  return (
    <View style={styles.melodyActions}>
      <Chip
        icon="plus"
        label="Add note"
        onPress={onAddNote}
        style={styles.action}
      />
      <Chip
        icon="text"
        label="Lyrics"
        disabled={isEmpty}
        onPress={onStartLyrics}
        style={styles.action}
      />
      <Chip
        icon="microphone"
        label="Practise"
        disabled={isEmpty}
        onPress={onPractise}
        style={styles.action}
      />
    </View>
  );
}

/** The selected note's pitch and lyric or, without a selection, actions on the whole melody. */
export default function NoteInspector({
  melody: {notes, selectedIndex},
  commands,
  isKeyboardVisible,
  onLyricChange,
  onAdjust,
  onPractise,
}) {
  const [shouldFocusLyric, setShouldFocusLyric] = useState(false);
  const note = notes[selectedIndex];

  /** Continues after the last lyric, or from the first note if the lyrics are complete. */
  function startLyrics() {
    const lastIndex = notes.findLastIndex(({lyric}) => lyric);
    if (lastIndex === -1) {
      showToast('Type one syllable per note, or paste a whole line.');
    }
    setShouldFocusLyric(true);
    commands.selectIndex((lastIndex + 1) % notes.length);
  }

  if (!note) {
    return (
      <MelodyActions
        isEmpty={notes.length === 0}
        onAddNote={commands.addNote}
        onStartLyrics={startLyrics}
        onPractise={onPractise}
      />
    );
  }
  const noteName = formatNoteName(note.midi);
  const lyric = note.lyric ?? '';
  const isLast = selectedIndex === notes.length - 1;
  const isLyricTooLong =
    countCharacters(lyric.trim()) > LAYER_LIMITS.maxLyricLength;

  return (
    <Card isPadded={false} style={styles.inspector}>
      <View style={styles.toolbar}>
        <Touchable
          aria-label={`Adjust note ${noteName}`}
          onPress={onAdjust}
          style={styles.noteName}>
          <Text variant="heading">{noteName}</Text>
          <Icon name="unfold-more-horizontal" size={16} color="mutedText" />
        </Touchable>
        <TextField
          label="Lyric"
          isLabelHidden
          placeholder="Add lyric"
          accessibilityHint="Paste a whole line to spread it over the following notes"
          value={lyric}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={shouldFocusLyric}
          selectTextOnFocus
          onFocus={() => setShouldFocusLyric(false)}
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={onLyricChange}
          onSubmitEditing={isLast ? Keyboard.dismiss : commands.selectNext}
          style={styles.fill}
          boxStyle={styles.lyricBox}
        />
        <IconButton
          icon="arrow-right"
          label="Next note"
          disabled={isLast}
          onPress={commands.selectNext}
        />
        {isKeyboardVisible ? (
          <IconButton
            icon="check"
            label="Finish typing"
            variant="tinted"
            onPress={Keyboard.dismiss}
          />
        ) : (
          <IconButton
            icon="trash-can-outline"
            label="Delete note"
            onPress={commands.deleteNote}
          />
        )}
      </View>
      {isLyricTooLong && (
        <Text
          role="alert"
          variant="detail"
          color="offPitch"
          style={styles.lyricError}>
          {VIOLATION_MESSAGES.lyricTooLong}
        </Text>
      )}
    </Card>
  );
}
