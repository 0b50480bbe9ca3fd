import {useSelector} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import {analyzeSession} from '../../services/sessions/analyzeSession';
import {readOverviewLevels} from '../../services/sessions/recordingAudio';
import {
  measureAudioFile,
  readSnapshot,
} from '../../services/sessions/sessionFiles';
import {selectRecording} from '../../stores/slices/sessions';

const MIN_PLAYABLE_DURATION_MS = 500;

async function loadAnalysis(files, session) {
  const snapshot = await readSnapshot(
    files,
    session.id,
    session.snapshotRevision,
  );
  return analyzeSession(files, snapshot, session.durationMs);
}

async function loadAudio(files, filePath) {
  const audioFile = await measureAudioFile(files, filePath);
  return audioFile.durationMs < MIN_PLAYABLE_DURATION_MS
    ? null
    : {...audioFile, levelsDb: await readOverviewLevels(files, audioFile)};
}

/**
 * Loads what a session's files hold. `analysis` and `audio` are each null if their files are missing
 * or unreadable; the figures in the Session do not depend on them.
 */
export function useSessionDetails(session) {
  const {files} = useServices();
  const filePath = useSelector(
    state => selectRecording(state, session.recordingId)?.filePath,
  );
  const analysis = useAsyncValue(
    `${session.id}:${session.snapshotRevision}`,
    () => loadAnalysis(files, session),
  );
  const audio = useAsyncValue(session.id, () => loadAudio(files, filePath));
  return {
    analysis: analysis.value,
    audio: audio.value,
    isLoading: analysis.isLoading || audio.isLoading,
  };
}
