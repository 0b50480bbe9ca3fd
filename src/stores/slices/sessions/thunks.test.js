import {createFakeServices} from '../../../../dev/createFakeServices';
import {
  createTestSnapshot,
  recordSimulatedSession,
  synthesizeSession,
} from '../../../../dev/sampleData/recordSimulatedSession';
import {seedStore} from '../../../../dev/seedStore';
import {SINGER_PROFILES} from '../../../../dev/signals/simulatedSinger';
import {createTestLayer} from '../../../../dev/testing/createTestLayer';
import {killAfterWrites} from '../../../../dev/testing/killAfterWrites';
import {loadStore} from '../../loadStore';
import {selectPracticeLogs} from '../practiceLogs';
import {selectSessions} from '.';
import {applyOctaveShift, deleteSessions, recoverSessions} from './thunks';

const SNAPSHOT = createTestSnapshot(createTestLayer([[69, 1500]]));
const SAMPLES = synthesizeSession(SNAPSHOT, SINGER_PROFILES.accurate);
const OCTAVE_LOW_SAMPLES = synthesizeSession(
  SNAPSHOT,
  SINGER_PROFILES.octaveLow,
);
const AUDIO_PATH = 'sessions/session/recording.wav';

const recordSession = (samples = SAMPLES) =>
  recordSimulatedSession(SNAPSHOT, samples);

/** Relaunches with recovery, and describes what is stored. */
async function relaunch(services) {
  const state = (await seedStore(services, [recoverSessions()])).getState();
  return {
    accuracies: selectSessions(state).map(({accuracyPct}) =>
      Math.round(accuracyPct),
    ),
    logCount: selectPracticeLogs(state).length,
    fileCount: (await services.files.listPaths()).length,
  };
}

/** Runs `action` killed after 0, 1, 2... writes, and returns the distinct states after a relaunch. */
async function listStatesAfterKills(setupActions, action) {
  const states = new Map();
  for (let writeCount = 0, isKilled = true; isKilled; writeCount++) {
    const services = createFakeServices();
    await seedStore(services, setupActions);
    const process = killAfterWrites(services, writeCount);
    const store = await loadStore(process.services, {onWriteError() {}});
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(100);
    isKilled = process.isKilled();
    const state = await relaunch(services);
    states.set(JSON.stringify(state), state);
  }
  return [...states.values()];
}

const SAVED = {accuracies: [100], logCount: 1, fileCount: 3};
const DELETED = {accuracies: [], logCount: 1, fileCount: 0};

test('a kill at any step of recording and saving leaves nothing, or the whole scored session', async () => {
  expect(await listStatesAfterKills([], recordSession())).toEqual([
    {accuracies: [], logCount: 0, fileCount: 0},
    SAVED,
  ]);
});

test('a kill at any step of deleting leaves the whole session, or only its log', async () => {
  expect(
    await listStatesAfterKills([recordSession()], deleteSessions(['session'])),
  ).toEqual([SAVED, DELETED]);
});

test('a kill at any step of re-scoring leaves the old score or the new one', async () => {
  const states = await listStatesAfterKills(
    [recordSession(OCTAVE_LOW_SAMPLES)],
    applyOctaveShift('session'),
  );

  expect(new Set(states.map(({accuracies}) => accuracies.join()))).toEqual(
    new Set(['0', '100']),
  );
});

test('a saved WAV file has a header that matches its samples', async () => {
  const services = createFakeServices();

  await seedStore(services, [recordSession()]);

  const bytes = Buffer.from(await services.files.readBytes(AUDIO_PATH));
  expect(bytes.readUInt32LE(40)).toBe(2 * SAMPLES.length);
});

test.each([
  [3 * 44_100 - 1, 0],
  [3 * 44_100, 1],
])(
  'a session of %i samples stores %i sessions',
  async (sampleCount, sessionCount) => {
    const store = await seedStore(createFakeServices(), [
      recordSession(SAMPLES.subarray(0, sampleCount)),
    ]);

    expect(selectSessions(store.getState())).toHaveLength(sessionCount);
  },
);

test('re-scoring replaces the log of the session', async () => {
  const actions = [
    recordSession(OCTAVE_LOW_SAMPLES),
    applyOctaveShift('session'),
  ];

  const store = await seedStore(createFakeServices(), actions);

  expect(
    selectPracticeLogs(store.getState()).map(({accuracyPct}) => accuracyPct),
  ).toEqual([100]);
});

test('recovery keeps the files of a session that it cannot read', async () => {
  const services = createFakeServices();
  await services.files.writeBytes(AUDIO_PATH, new Uint8Array(500_000));

  expect(await relaunch(services)).toEqual({
    accuracies: [],
    logCount: 0,
    fileCount: 1,
  });
});

test('a session whose files are missing can be deleted', async () => {
  const services = createFakeServices();
  await seedStore(services, [recordSession()]);
  await services.files.remove('sessions');

  await seedStore(services, [deleteSessions(['session'])]);

  expect(await relaunch(services)).toEqual(DELETED);
});
