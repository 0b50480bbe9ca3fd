import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {seedStore} from '../../../dev/seedStore';
import {
  createToneSource,
  VOICE_HARMONICS,
} from '../../../dev/signals/signalSources';
import {
  advanceTime,
  layOutViews,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {convertMidiToHz} from '../../domain/pitch/pitchConversion';
import {selectSettings, updateSettings} from '../../stores/slices/settings';

const STORED_RANGE = {minMidi: 48, maxMidi: 67};
const WITH_STORED_RANGE = {
  actions: [updateSettings({vocalRange: STORED_RANGE})],
};

async function openVocalRange(options) {
  const services = await renderApp(options);
  await pressControl('Profile', 'tab');
  await pressControl(/^Vocal range/);
  return services;
}

async function startTest(options) {
  const services = await openVocalRange(options);
  await pressControl('Start the test');
  layOutViews();
  return services;
}

function singNote({microphone}, midi, durationMs = 1800) {
  microphone.setSource(
    createToneSource({
      hz: convertMidiToHz(midi, 440),
      harmonics: VOICE_HARMONICS,
    }),
  );
  return advanceTime(durationMs);
}

async function readStoredRange(services) {
  return selectSettings((await seedStore(services)).getState()).vocalRange;
}

test.each([
  ['bass', 40, 'E2', 64, 'E4'],
  ['soprano', 60, 'C4', 81, 'A5'],
])(
  'stores the range of a %s',
  async (voiceType, minMidi, minName, maxMidi, maxName) => {
    const services = await startTest();

    await singNote(services, minMidi);
    await pressControl(`Use ${minName}`);
    await singNote(services, maxMidi);
    await pressControl(`Use ${maxName}`);

    expect(
      screen.getByRole('img', {
        name: `Keyboard with ${minName}–${maxName} marked`,
      }),
    ).toBeOnTheScreen();
    expect(await readStoredRange(services)).toEqual({minMidi, maxMidi});
  },
);

test('does not accept a note before it has been held', async () => {
  await singNote(await startTest(), 45, 800);

  expect(screen.getByText('Keep holding…')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Hold a note to continue'}),
  ).toBeDisabled();
});

test('replaces a held note with the next one', async () => {
  const services = await startTest();

  await singNote(services, 48);
  await singNote(services, 45);

  expect(screen.getByRole('button', {name: 'Use A2'})).toBeEnabled();
});

test('rejects a highest note that is close to the lowest', async () => {
  const services = await startTest();
  await singNote(services, 45);
  await pressControl('Use A2');

  await singNote(services, 47);

  expect(
    screen.getByText('Sing well above your lowest note, A2.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Use/})).toBeNull();
});

test('asks a silent singer to move closer', async () => {
  await startTest();

  await advanceTime(1500);

  expect(screen.getByText('Move closer and sing out')).toBeOnTheScreen();
});

test('keeps the lowest note across an interruption', async () => {
  const services = await startTest();
  await singNote(services, 45);
  await pressControl('Use A2');

  act(() => services.audioSession.interrupt());
  await pressControl('Resume');
  await singNote(services, 64);
  await pressControl('Use E4');

  expect(await readStoredRange(services)).toEqual({minMidi: 45, maxMidi: 64});
});

test('offers Open Settings if the microphone is denied', async () => {
  const services = createFakeServices();
  services.permissions.microphone = 'blocked';

  await startTest({services});

  expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
});

test('a cancelled repeat keeps the stored range and closes the microphone', async () => {
  const services = await openVocalRange(WITH_STORED_RANGE);

  await pressControl('Test again');
  await pressControl('Cancel');

  expect(await readStoredRange(services)).toEqual(STORED_RANGE);
  expect(services.microphone.isRunning()).toBe(false);
});

test('clears the range after a confirmation', async () => {
  const services = await openVocalRange(WITH_STORED_RANGE);

  await pressControl('Clear range');
  await pressControl('Clear');

  expect(await readStoredRange(services)).toBeNull();
});
