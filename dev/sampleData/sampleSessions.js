import {subHours} from 'date-fns';
import {REHYDRATE} from 'redux-persist';
import {PRESET_LAYERS} from '../../src/domain/presets/presetLayers';
import {createSessionRecords} from '../../src/domain/sessions/sessionRecords';
import {getAudioPath} from '../../src/services/sessions/sessionFiles';
import {createRandom} from '../signals/createRandom';
import {SINGER_PROFILES} from '../signals/simulatedSinger';
import {
  createTestSnapshot,
  recordSimulatedSession,
  synthesizeSession,
} from './recordSimulatedSession';

const RECORDED_SESSIONS = [
  {
    layerId: 'preset:amazing-grace',
    ageHours: 50,
    profile: {...SINGER_PROFILES.human, errorCents: 30},
  },
  {
    layerId: 'preset:twinkle-twinkle',
    ageHours: 25,
    profile: SINGER_PROFILES.drifting,
  },
  {
    layerId: 'preset:happy-birthday',
    ageHours: 1,
    profile: SINGER_PROFILES.human,
  },
  {
    layerId: 'preset:amazing-grace',
    ageHours: 0.2,
    profile: SINGER_PROFILES.human,
  },
];
const HISTORY_SIZES = {
  typical: {count: 40, intervalHours: 19},
  heavy: {count: 5000, intervalHours: 5.2},
};
const DURATION_MS = 30_000;
const FREE_MODE_INTERVAL = 4;

/** Builds the records of sessions without files, newest first. Older ones score lower. */
export function generateSessionRecords({count, intervalHours}, now) {
  const getRandom = createRandom(3);
  return Array.from({length: count}, (_, index) => {
    const layer = PRESET_LAYERS[index % 5];
    const isFreeMode = index % FREE_MODE_INTERVAL === FREE_MODE_INTERVAL - 1;
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    const noteScores = layer.notes.map(({midi}, noteIndex) => {
      const cents = 30 * (getRandom() - 0.5) - 5 * Math.max(0, midi - 68);
      return {midi, noteIndex, cents, voicedFrameCount: 50};
    });
    const score = {
      accuracyPct:
        (isFreeMode ? 88 : 80) -
        (24 * index) / count +
        10 * (getRandom() - 0.5),
      scoredFrameCount: 50 * noteScores.length,
      noteScores,
      hitNoteCount: noteScores.filter(({cents}) => Math.abs(cents) <= 25)
        .length,
      vibrato: {rateHz: 5 + getRandom(), extentCents: 15 + 20 * getRandom()},
      meanOnsetMs: isFreeMode ? null : 80 + 80 * getRandom(),
    };
    const snapshot = createTestSnapshot(isFreeMode ? null : layer, {
      id,
      now: subHours(now, 60 + index * intervalHours),
    });
    const audioFile = {
      filePath: getAudioPath(id),
      durationMs: DURATION_MS,
      sizeBytes: 88.2 * DURATION_MS,
    };
    return createSessionRecords(snapshot, score, audioFile);
  });
}

/** Returns actions that replace the stored sessions and logs at once; one action per record is quadratic. */
export function createHistoryActions(records) {
  const sessions = records.map(({session}) => session);
  const recordings = records.map(({recording}) => recording);
  return [
    {
      type: REHYDRATE,
      key: 'practiceLogs',
      payload: {logs: records.map(({practiceLog}) => practiceLog)},
    },
    {type: REHYDRATE, key: 'sessions', payload: {sessions, recordings}},
  ];
}

/** Four sessions with audio, over a history of logs. The heavy profile also keeps those logs' sessions. */
export function createSessionActions(profile) {
  const now = new Date();
  const [logAction, sessionAction] = createHistoryActions(
    generateSessionRecords(HISTORY_SIZES[profile], now),
  );
  const recordings = RECORDED_SESSIONS.map(
    ({layerId, ageHours, profile: singerProfile}, index) => {
      const layer = PRESET_LAYERS.find(({id}) => id === layerId);
      const snapshot = createTestSnapshot(layer, {
        id: `sample-${index}`,
        now: subHours(now, ageHours),
      });
      return recordSimulatedSession(
        snapshot,
        synthesizeSession(snapshot, singerProfile),
      );
    },
  );
  return [
    logAction,
    ...(profile === 'heavy' ? [sessionAction] : []),
    ...recordings,
  ];
}
