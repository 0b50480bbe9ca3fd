import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {createFakeBilling} from '../../../dev/fakeBilling';
import {
  createTestSnapshot,
  recordSimulatedSession,
  synthesizeSession,
} from '../../../dev/sampleData/recordSimulatedSession';
import {seedStore} from '../../../dev/seedStore';
import {SINGER_PROFILES} from '../../../dev/signals/simulatedSinger';
import {createTestLayer} from '../../../dev/testing/createTestLayer';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {deleteLayer, saveLayer} from '../../stores/slices/layers/thunks';
import {updateSettings} from '../../stores/slices/settings';

const LAYER = createTestLayer(
  [
    [69, 1000, 'one'],
    [71, 1000, 'two'],
  ],
  {title: 'My song/demo'},
);
const SNAPSHOT = createTestSnapshot(LAYER, {now: new Date(2027, 0, 9, 8, 5)});
const AUDIO_PATH = 'sessions/session/recording.wav';
const FRAMES_PATH = 'sessions/session/frames.bin';

async function seedSession({
  profile = SINGER_PROFILES.accurate,
  snapshot = SNAPSHOT,
  actions = [],
} = {}) {
  const services = createFakeServices({
    billing: createFakeBilling({isSubscribed: true}),
  });
  const samples = synthesizeSession(SNAPSHOT, profile);
  await seedStore(services, [
    saveLayer(LAYER),
    recordSimulatedSession(snapshot, samples),
    ...actions,
  ]);
  return services;
}

async function openResult(services) {
  await renderApp({services});
  await pressControl('History');
  await pressControl(/8:05/);
  return services;
}

async function truncateFile(files, path, length) {
  await files.writeBytes(
    path,
    await files.readBytes(path, {position: 0, length}),
  );
}

test('lists the deviation of each note in words', async () => {
  await openResult(
    await seedSession({
      profile: {
        ...SINGER_PROFILES.accurate,
        errorCents: 0,
        vibratoExtentCents: 0,
        offsetCents: -40,
      },
    }),
  );

  expect(
    screen.getByRole('button', {name: 'B4, two, 40¢ flat'}),
  ).toBeOnTheScreen();
});

test('a tap on a note plays only that part of the recording', async () => {
  const {audioContext} = await openResult(await seedSession());

  await pressControl(/^A4, one/);
  await advanceTime(3000);

  // The note lasts 1 s, and 250 ms are played on each side.
  const playedS = audioContext.sources.reduce(
    (sum, {buffer}) => sum + buffer.duration,
    0,
  );
  expect(playedS).toBeCloseTo(1.5, 2);
});

test('each figure has an explanation', async () => {
  await openResult(await seedSession());

  await pressControl(/^Onset/);

  expect(
    screen.getByText(/The average time you took to reach a note/),
  ).toBeOnTheScreen();
});

test('an old result is unchanged by new settings and a deleted layer', async () => {
  const actions = [
    updateSettings({a4Hz: 415, toleranceCents: 10}),
    deleteLayer(LAYER.id),
  ];

  await openResult(await seedSession({actions}));

  expect(
    screen.getByRole('button', {name: /^A4, one, [+−]?\d¢$/}),
  ).toBeOnTheScreen();
});

test('Delete asks, and then removes the files', async () => {
  const {files} = await openResult(await seedSession());

  await pressControl('Delete take');
  await pressControl('Delete');

  expect(screen.getByRole('heading', {name: 'No takes yet'})).toBeOnTheScreen();
  expect(await files.listPaths()).toEqual([]);
});

test('a singer an octave low can move the melody and is scored again', async () => {
  await openResult(await seedSession({profile: SINGER_PROFILES.octaveLow}));

  await pressControl('Move melody');

  expect(
    screen.getByRole('button', {name: 'Notes hit, 2 of 2'}),
  ).toBeOnTheScreen();
});

test('Practice offers the octave move before the next take', async () => {
  await openResult(await seedSession({profile: SINGER_PROFILES.octaveLow}));
  await pressControl('Sing again');

  await pressControl('Move melody');

  expect(screen.getByRole('button', {name: 'Key −12'})).toBeOnTheScreen();
});

test('a slower session says that it sets no best score', async () => {
  await openResult(await seedSession({snapshot: {...SNAPSHOT, speedPct: 95}}));

  expect(screen.getByText('Slower takes do not set a best')).toBeOnTheScreen();
});

test('free mode is labelled', async () => {
  await openResult(
    await seedSession({
      snapshot: createTestSnapshot(null, {now: new Date(SNAPSHOT.startedAt)}),
    }),
  );

  expect(screen.getByText(/scored against the nearest note/)).toBeOnTheScreen();
});

test.each([
  [
    'a missing recording',
    /recording of this take is missing/,
    files => files.remove(AUDIO_PATH),
  ],
  [
    'a truncated recording',
    /end of this take is missing/,
    files => truncateFile(files, AUDIO_PATH, 100_001),
  ],
  [
    'missing frames',
    /pitch curve of this take could not be read/,
    files => files.remove(FRAMES_PATH),
  ],
  [
    'truncated frames',
    /end of this take is missing/,
    files => truncateFile(files, FRAMES_PATH, 803),
  ],
])(
  '%s is explained, and the score is kept',
  async (name, message, damageFiles) => {
    const services = await seedSession();
    await damageFiles(services.files);

    await openResult(services);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Notes hit, 2 of 2'}),
    ).toBeOnTheScreen();
  },
);

describe('Export WAV', () => {
  test('shares the recording under a safe name', async () => {
    const {share, files} = await openResult(await seedSession());

    await pressControl('Export WAV');

    expect(
      share.sharedFiles.map(({name, bytes}) => [name, bytes.length]),
    ).toEqual([
      ['2027-01-09 08.05 My song demo.wav', await files.getSize(AUDIO_PATH)],
    ]);
  });

  test('on a full disk shows the cause and removes the partial file', async () => {
    const {files} = await openResult(await seedSession());
    files.freeBytes = 10_000;

    await pressControl('Export WAV');

    expect(screen.getByText(/not enough space to export/)).toBeOnTheScreen();
    expect(await files.listPaths('cache/')).toEqual([]);
  });
});
