import {createSlice} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import {z} from 'zod';
import {MIN_LOGGED_TOOL_DURATION_MS} from '../../../constants/limits';
import {formatLocalDate} from '../../../domain/calendar/localDates';
import {flushStore} from '../../flushStore';
import {recordListSchema, upsertRecord} from '../../recordLists';

/**
 * @typedef {object} PracticeLog
 * @property {string} id
 * @property {'pitch' | 'metronome' | 'tuner'} kind
 * @property {string} date The local date on which it started, as YYYY-MM-DD.
 * @property {number} minutes Fractional.
 * @property {number | null} bpmMax
 * @property {number | null} accuracyPct Null if no frame was scored.
 * @property {string} [sessionId] This field and those below are present if `kind` is 'pitch'.
 * @property {boolean} [isFreeMode]
 * @property {number} [scoredFrameCount]
 * @property {[midi: number, noteCount: number, centsSum: number][]} [noteDeviations]
 *   Per target pitch, the sum of the signed deviations of its notes. Empty in free mode.
 */

const slice = createSlice({
  name: 'practiceLogs',
  initialState: {logs: []},
  reducers: {
    upsertPracticeLog(state, {payload}) {
      state.logs = upsertRecord(state.logs, payload, 'date');
    },
  },
});

export const {upsertPracticeLog} = slice.actions;

/** @returns {PracticeLog[]} Sorted from the newest date to the oldest. */
export const selectPracticeLogs = state => state.practiceLogs.logs;

/**
 * Logs a run of the tuner or the metronome if it lasted long enough.
 * @param {{kind: 'metronome' | 'tuner', startedAt: Date, durationMs: number, bpmMax?: number}} run
 */
export const logToolPractice =
  ({kind, startedAt, durationMs, bpmMax = null}) =>
  dispatch => {
    if (durationMs < MIN_LOGGED_TOOL_DURATION_MS) {
      return;
    }
    dispatch(
      upsertPracticeLog({
        id: uuid.v4(),
        kind,
        date: formatLocalDate(startedAt),
        minutes: durationMs / 60_000,
        bpmMax,
        accuracyPct: null,
      }),
    );
    dispatch(flushStore());
  };

/** @type {import('../../persistSlice').PersistedSlice} */
export default {slice, schema: z.object({logs: recordListSchema}), version: 1};
