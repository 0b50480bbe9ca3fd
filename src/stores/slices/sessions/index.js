import {createSelector, createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';
import {computeSum} from '../../../domain/math/statistics';
import {findBestScores} from '../../../domain/sessions/bestScores';
import {recordListSchema, removeRecords, upsertRecord} from '../../recordLists';

// A Session and its Recording share one id and one slice, so that one write stores both.
const slice = createSlice({
  name: 'sessions',
  initialState: {sessions: [], recordings: []},
  reducers: {
    upsertSession(state, {payload: {session, recording}}) {
      state.sessions = upsertRecord(state.sessions, session, 'startedAt');
      state.recordings = upsertRecord(state.recordings, recording);
    },
    removeSessions(state, {payload: ids}) {
      state.sessions = removeRecords(state.sessions, ids);
      state.recordings = removeRecords(state.recordings, ids);
    },
  },
});

export const {upsertSession, removeSessions} = slice.actions;

/** @returns {import('../../../domain/sessions/sessionRecords').Session[]} Newest first. */
export const selectSessions = state => state.sessions.sessions;

export const selectSession = (state, sessionId) =>
  selectSessions(state).find(({id}) => id === sessionId);

export const selectRecording = (state, recordingId) =>
  state.sessions.recordings.find(({id}) => id === recordingId);

export const selectRecordingsSizeBytes = createSelector(
  state => state.sessions.recordings,
  recordings => computeSum(recordings.map(({sizeBytes}) => sizeBytes)),
);

/** @returns {Map<string, number>} The best accuracy by layer id, at the current tolerance. */
export const selectBestScores = createSelector(
  selectSessions,
  state => state.settings.toleranceCents,
  findBestScores,
);

/** @type {import('../../persistSlice').PersistedSlice} */
export default {
  slice,
  schema: z.object({sessions: recordListSchema, recordings: recordListSchema}),
  version: 1,
};
