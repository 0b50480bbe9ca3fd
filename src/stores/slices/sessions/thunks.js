import {MIN_SESSION_DURATION_MS} from '../../../constants/limits';
import {createSessionRecords} from '../../../domain/sessions/sessionRecords';
import {analyzeSession} from '../../../services/sessions/analyzeSession';
import {
  emptyTrash,
  getAudioPath,
  listSessionIds,
  listTrashedSessionIds,
  measureAudioFile,
  readSnapshot,
  removeSessionFiles,
  repairWavHeader,
  trashSessionFiles,
  writeSnapshot,
} from '../../../services/sessions/sessionFiles';
import {flushStore} from '../../flushStore';
import {upsertPracticeLog} from '../practiceLogs';
import {updateLayerPreferences} from '../settings';
import {
  removeSessions,
  selectRecording,
  selectSession,
  selectSessions,
  upsertSession,
} from '.';

const storeScore =
  (snapshot, audioFile) =>
  async (dispatch, getState, {services}) => {
    const {score} = await analyzeSession(
      services.files,
      snapshot,
      audioFile.durationMs,
    );
    const {practiceLog, ...records} = createSessionRecords(
      snapshot,
      score,
      audioFile,
    );
    // The log is stored first: recovery repeats all of this while the Session is missing.
    dispatch(upsertPracticeLog(practiceLog));
    await dispatch(flushStore());
    dispatch(upsertSession(records));
    await dispatch(flushStore());
  };

/**
 * Scores a session from its files and stores its records, or removes the files if it is too short.
 * @returns {Promise<boolean>} Whether it was long enough.
 */
export const finalizeSession =
  sessionId =>
  async (dispatch, getState, {services: {files}}) => {
    const audioFile = await measureAudioFile(files, getAudioPath(sessionId));
    if (audioFile.durationMs < MIN_SESSION_DURATION_MS) {
      await removeSessionFiles(files, sessionId);
      return false;
    }
    await repairWavHeader(files, audioFile);
    await dispatch(
      storeScore(await readSnapshot(files, sessionId, 0), audioFile),
    );
    return true;
  };

/** Moves a session's melody to the singer's octave, scores it again, and remembers the new key. */
export const applyOctaveShift =
  sessionId =>
  async (dispatch, getState, {services: {files}}) => {
    const session = selectSession(getState(), sessionId);
    const {filePath, durationMs, sizeBytes} = selectRecording(
      getState(),
      session.recordingId,
    );
    const transposeSemitones =
      session.transposeSemitones + session.octaveShiftSemitones;
    const snapshot = {
      ...(await readSnapshot(files, sessionId, session.snapshotRevision)),
      revision: session.snapshotRevision + 1,
      transposeSemitones,
    };
    await writeSnapshot(files, snapshot);
    dispatch(
      updateLayerPreferences({layerId: session.layerId, transposeSemitones}),
    );
    await dispatch(storeScore(snapshot, {filePath, durationMs, sizeBytes}));
  };

const completeDeletion =
  sessionIds =>
  async (dispatch, getState, {services: {files}}) => {
    dispatch(removeSessions(sessionIds));
    // On a full disk the records can be written only after the files have made room.
    await dispatch(flushStore({isSilent: true}));
    await emptyTrash(files);
    await dispatch(flushStore());
  };

/** Deletes sessions and their files. Their practice logs stay. */
export const deleteSessions =
  sessionIds =>
  async (dispatch, getState, {services: {files}}) => {
    await trashSessionFiles(files, sessionIds);
    await dispatch(completeDeletion(sessionIds));
  };

/**
 * Completes the recordings and deletions that a kill cut off. Call it before any recording starts.
 * @returns {Promise<number>} The number of sessions recovered.
 */
export const recoverSessions =
  () =>
  async (dispatch, getState, {services: {files}}) => {
    const storedIds = new Set(selectSessions(getState()).map(({id}) => id));
    const orphanIds = (await listSessionIds(files)).filter(
      id => !storedIds.has(id),
    );
    const trashedIds = await listTrashedSessionIds(files);
    if (trashedIds.length > 0) {
      await dispatch(completeDeletion(trashedIds));
    }
    let recoveredCount = 0;
    for (const sessionId of orphanIds) {
      // Unreadable files stay where they are, and the next launch tries again.
      const isRecovered = await dispatch(finalizeSession(sessionId)).catch(
        () => false,
      );
      recoveredCount += isRecovered ? 1 : 0;
    }
    return recoveredCount;
  };
