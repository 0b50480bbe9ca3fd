import {useState} from 'react';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import TextField from '../../components/common/TextField';
import {findLayerViolation} from '../../domain/layers/layerRules';
import {fitTrack} from '../../domain/melodyImport/fitting/fitTrack';
import {VIOLATION_MESSAGES} from '../LayerEditor/editorText';
import AdjustmentList from './AdjustmentList';
import {describeAdjustments, listTrackNames} from './melodyImportText';
import TrackPicker from './TrackPicker';
import TrackPreview from './TrackPreview';
import {useImportAction} from './useImportAction';

/** @param {{file: import('../../domain/melodyImport/melodyTypes').MelodyFile, defaultTitle: string}} props */
export default function ImportForm({header, file, defaultTitle}) {
  const [trackIndex, setTrackIndex] = useState(file.suggestedTrackIndex);
  const [editedTitle, setEditedTitle] = useState(null);
  const [importDraft, isImporting] = useImportAction();

  const {draft, adjustments} = fitTrack(file, trackIndex, defaultTitle);
  const title = editedTitle ?? draft.title;
  const titledDraft = {...draft, title: title.trim()};
  // Fitting satisfies every other rule, so a violation concerns the title.
  const violation = findLayerViolation(titledDraft);
  const hasSeveralTracks = file.tracks.length > 1;

  const footer = (
    <Button
      label="Import"
      icon="tray-arrow-down"
      disabled={violation !== null}
      isLoading={isImporting}
      onPress={() => importDraft(titledDraft, adjustments.excessNoteCount)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <TextField
        label="Title"
        value={title}
        onChangeText={setEditedTitle}
        error={violation && VIOLATION_MESSAGES[violation.code]}
        returnKeyType="done"
      />
      {hasSeveralTracks && (
        <TrackPicker
          file={file}
          selectedIndex={trackIndex}
          onSelect={setTrackIndex}
        />
      )}
      <TrackPreview
        key={trackIndex}
        name={
          hasSeveralTracks ? listTrackNames(file.tracks)[trackIndex] : 'Melody'
        }
        notes={draft.notes}
      />
      <AdjustmentList
        sentences={describeAdjustments(adjustments, draft.tempoBpm)}
      />
    </Screen>
  );
}
