import {useState} from 'react';
import {Keyboard} from 'react-native';
import Screen from '../../components/common/Screen';
import {showToast} from '../../components/common/Toast/showToast';
import {isOwnLayer} from '../../domain/editor/editedLayer';
import NoteCanvas from './canvas/NoteCanvas';
import {useCanvasViewport} from './canvas/useCanvasViewport';
import {createNoteCommands} from './createNoteCommands';
import DetailsSheet from './DetailsSheet';
import EditorHeader from './EditorHeader';
import {VIOLATION_MESSAGES} from './editorText';
import EditorToolbar from './EditorToolbar';
import NoteInspector from './NoteInspector';
import NoteSheet from './NoteSheet';
import ReadOnlyControls from './ReadOnlyControls';
import {useEditorAudio} from './useEditorAudio';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';
import {useLayerDetails} from './useLayerDetails';
import {useLayerSaving} from './useLayerSaving';
import {useMelodyEditor} from './useMelodyEditor';

const DETAILS_VIOLATIONS = [
  'titleEmpty',
  'titleTooLong',
  'authorTooLong',
  'tempoOutOfRange',
];

/**
 * @param {object} props
 * @param {object} props.original The layer as it was opened; it has no `id` if it is unsaved.
 * @param {boolean} [props.isRecovered] Whether `original` already contains unsaved changes.
 */
export default function Editor({original, isRecovered = false}) {
  const editor = useMelodyEditor(original);
  const {melody} = editor;
  const {details, restriction, updateDetails} = useLayerDetails(
    original,
    isRecovered,
  );
  const viewport = useCanvasViewport(melody);
  const audio = useEditorAudio(melody.notes, viewport.revealPitch);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [tool, setTool] = useState(original.id ? 'move' : 'draw');
  const [sheetName, setSheetName] = useState(null);
  const [hasSaveViolation, setHasSaveViolation] = useState(false);
  const isReadOnly = restriction !== null;

  function commitAudibleEdit(editedMelody) {
    editor.commitEdit(editedMelody);
    const note = editedMelody?.notes[editedMelody.selectedIndex];
    if (note) {
      audio.playPitch(note.midi);
    }
  }

  function openSheet(name) {
    Keyboard.dismiss();
    audio.pause();
    setSheetName(name);
  }

  function closeSheet() {
    Keyboard.dismiss();
    setSheetName(null);
  }

  function showViolation({code, noteIndex}) {
    if (DETAILS_VIOLATIONS.includes(code)) {
      setHasSaveViolation(true);
      setSheetName('details');
      return;
    }
    closeSheet();
    if (noteIndex !== undefined) {
      editor.commitEdit({...melody, selectedIndex: noteIndex});
      viewport.revealNote(noteIndex);
    }
    showToast(VIOLATION_MESSAGES[code], 'error');
  }

  const saving = useLayerSaving({
    original,
    isRecovered,
    details,
    melody,
    onViolation: showViolation,
  });
  const commands = createNoteCommands(melody, commitAudibleEdit);

  const header = (
    <EditorHeader
      title={details.title}
      melody={melody}
      saving={saving}
      isReadOnly={isReadOnly}
      onOpenDetails={() => openSheet('details')}
    />
  );
  const footer = isReadOnly ? (
    <ReadOnlyControls
      layer={original}
      restriction={restriction}
      audio={audio}
      onUnlock={() => updateDetails({locked: false})}
      onPractise={saving.saveAndPractise}
    />
  ) : (
    <>
      <NoteInspector
        melody={melody}
        commands={commands}
        isKeyboardVisible={isKeyboardVisible}
        onLyricChange={editor.setLyric}
        onAdjust={() => openSheet('note')}
        onPractise={saving.saveAndPractise}
      />
      {!isKeyboardVisible && (
        <EditorToolbar
          tool={tool}
          editor={editor}
          audio={audio}
          onToolChange={setTool}
        />
      )}
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <NoteCanvas
        melody={melody}
        tool={isReadOnly ? null : tool}
        viewport={viewport}
        audio={audio}
        commands={commands}
        isCompact={isKeyboardVisible}
        onEdit={editor.commitEdit}
      />
      <DetailsSheet
        isVisible={sheetName === 'details'}
        details={details}
        editor={editor}
        saving={saving}
        isOwn={isOwnLayer(original)}
        isTitleRequired={hasSaveViolation}
        onChange={updateDetails}
        onClose={closeSheet}
      />
      <NoteSheet
        isVisible={sheetName === 'note'}
        melody={melody}
        commands={commands}
        onClose={closeSheet}
      />
    </Screen>
  );
}
