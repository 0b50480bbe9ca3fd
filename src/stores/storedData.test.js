import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {strFromU8, unzipSync} from 'fflate';
import {createFakeServices} from '../../dev/createFakeServices';
import {seedStore} from '../../dev/seedStore';
import {analyzeSession} from '../services/sessions/analyzeSession';
import {
  measureAudioFile,
  readSnapshot,
} from '../services/sessions/sessionFiles';
import {loadLayer} from './slices/layers/thunks';
import {loadLevelCurve} from './slices/levelReadings/thunks';

// The storage and files of version 1, as the app wrote them. Never regenerate it: every migration
// must keep loading it.
const FIXTURE_PATH = join(__dirname, 'fixtures/v1.zip');

async function loadFixture() {
  const {'storage.json': storageBytes, ...bytesByPath} = unzipSync(
    readFileSync(FIXTURE_PATH),
  );
  const services = createFakeServices();
  await services.storage.setMany(JSON.parse(strFromU8(storageBytes)));
  for (const [path, bytes] of Object.entries(bytesByPath)) {
    await services.files.writeBytes(path, bytes);
  }
  return {files: services.files, store: await seedStore(services)};
}

test('every slice of version 1 loads', async () => {
  const {store} = await loadFixture();

  expect(store.getState()).toMatchObject({
    settings: {
      a4Hz: 432,
      theme: 'light',
      vocalRange: {minMidi: 48, maxMidi: 72},
      preferencesByLayerId: {layer: {transposeSemitones: -2}},
    },
    sessions: {sessions: [{layerTitle: 'Première', hitNoteCount: 2}]},
    practiceLogs: {logs: [{kind: 'metronome', bpmMax: 132}, {kind: 'pitch'}]},
    levelReadings: {readings: [{avgDb: 60}]},
    metronome: {setup: {bpm: 132}, presets: [{name: 'Scales'}]},
    tuner: {tuningId: 'violin'},
  });
});

test('a layer of version 1 loads with its notes', async () => {
  const {store} = await loadFixture();

  const {notes} = await store.dispatch(loadLayer('layer'));

  expect(notes).toEqual([
    {startMs: 0, durationMs: 600, midi: 69, lyric: 'Hel-'},
    {startMs: 600, durationMs: 600, midi: 71, lyric: 'lo'},
  ]);
});

test('a level reading of version 1 loads with its curve', async () => {
  const {store} = await loadFixture();
  const [{id}] = store.getState().levelReadings.readings;

  expect(await store.dispatch(loadLevelCurve(id))).toEqual([
    52, 58, 64, 61, 56,
  ]);
});

test('the files of a session of version 1 give its stored accuracy', async () => {
  const {store, files} = await loadFixture();
  const {
    sessions: [session],
    recordings: [recording],
  } = store.getState().sessions;
  const snapshot = await readSnapshot(
    files,
    session.id,
    session.snapshotRevision,
  );
  const {durationMs} = await measureAudioFile(files, recording.filePath);

  const {score} = await analyzeSession(files, snapshot, durationMs);

  expect(score.accuracyPct).toBeCloseTo(session.accuracyPct);
});
