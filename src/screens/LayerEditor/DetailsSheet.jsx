import {View} from 'react-native';
import Button from '../../components/common/Button';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import Sheet from '../../components/common/Sheet';
import Switch from '../../components/common/Switch';
import TextField from '../../components/common/TextField';
import {countCharacters, LAYER_LIMITS} from '../../domain/layers/layerRules';
import {VIOLATION_MESSAGES} from './editorText';
import styles from './LayerEditor.style';
import TempoControl from './TempoControl';

function getTitleError(title, isRequired) {
  if (countCharacters(title.trim()) > LAYER_LIMITS.maxTitleLength) {
    return VIOLATION_MESSAGES.titleTooLong;
  }
  return isRequired && !title.trim() ? VIOLATION_MESSAGES.titleEmpty : null;
}

function getAuthorError(author) {
  return countCharacters(author.trim()) > LAYER_LIMITS.maxAuthorLength
    ? VIOLATION_MESSAGES.authorTooLong
    : null;
}

/**
 * Changes apply as they are made, so closing the sheet loses nothing.
 * @param {object} props
 * @param {import('../../domain/editor/editedLayer').LayerDetails} props.details
 * @param {boolean} props.isOwn Otherwise the author and the lock cannot be changed.
 * @param {boolean} props.isTitleRequired An empty title is an error only after an attempt to save.
 */
export default function DetailsSheet({
  isVisible,
  details: {title, author, locked},
  editor,
  saving,
  isOwn,
  isTitleRequired,
  onChange,
  onClose,
}) {
  return (
    <Sheet isVisible={isVisible} title="Layer details" onClose={onClose}>
      <TextField
        label="Title"
        isInSheet
        placeholder="Name your melody"
        value={title}
        error={getTitleError(title, isTitleRequired)}
        returnKeyType="done"
        onChangeText={text => onChange({title: text})}
      />
      {isOwn && (
        <TextField
          label="Author"
          isInSheet
          placeholder="Shown when you share it"
          value={author}
          error={getAuthorError(author)}
          autoCapitalize="words"
          returnKeyType="done"
          onChangeText={text => onChange({author: text})}
        />
      )}
      <ListGroup>
        <TempoControl editor={editor} />
        {isOwn ? (
          <ListRow
            title="Prohibit editing"
            subtitle="People you share it with can’t change or duplicate it."
            trailing={
              <Switch
                label="Prohibit editing"
                value={locked}
                onChange={value => onChange({locked: value})}
              />
            }
          />
        ) : (
          <ListRow
            title={author ? `By ${author}` : 'Imported layer'}
            subtitle="An imported layer keeps its author, and only they can prohibit editing."
          />
        )}
      </ListGroup>
      <View style={styles.wrappingRow}>
        <Button
          label="Save and practise"
          variant="secondary"
          isCompact
          onPress={saving.saveAndPractise}
          style={styles.action}
        />
        <Button
          label="Save layer"
          isCompact
          isLoading={saving.isSaving}
          onPress={saving.saveAndClose}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}
