import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {createFakeBilling} from '../../../dev/fakeBilling';
import {
  openBlankEditor,
  queryNoteGrid,
} from '../../../dev/testing/editorDriver';
import {
  createMidiFile,
  createNameEvent,
  createNoteEvents,
  createScoreFile,
  createUltraStarFile,
  createXmlNote,
} from '../../../dev/testing/melodyFiles';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const CHOIR_FILE = createMidiFile([
  [createNameEvent('Bass'), ...createNoteEvents([45, 47, 48])],
  [
    createNameEvent('Soprano'),
    ...createNoteEvents([69, 81], {startTick: 3840}),
  ],
]);
const LONG_FILE = createUltraStarFile(
  Array.from({length: 2001}, (_, beat) => `: ${beat} 1 0 la`),
);
const EMPTY_LIBRARY_TITLE = 'Draw your first melody';

const createServices = () =>
  createFakeServices({billing: createFakeBilling({isSubscribed: true})});

async function openMelodyFile(bytes, services = createServices()) {
  await renderApp({services});
  services.picker.nextFile = {name: 'Evening_Song.mid', bytes};
  await pressControl('Library', 'tab');
  await pressControl('Import file');
  await advanceTime(100);
  return services;
}

/** Makes the screen's read of the file, which follows the Library's, behave as `readBytes`. */
function createServicesWithSecondRead(readBytes) {
  const services = createServices();
  jest
    .spyOn(services.files, 'readBytes')
    .mockResolvedValueOnce(CHOIR_FILE)
    .mockImplementationOnce(readBytes);
  return services;
}

test('the likely melody is preselected, with a summary of its adjustments', async () => {
  await openMelodyFile(CHOIR_FILE);
  expect(
    screen.getByRole('radio', {name: 'Soprano, Likely melody'}),
  ).toBeChecked();
  expect(
    screen.getByText('Skipped 0:04 of silence at the start.'),
  ).toBeOnTheScreen();
});

test('Import saves the chosen track under the edited title', async () => {
  await openMelodyFile(CHOIR_FILE);
  await pressControl('Bass, 3 notes', 'radio');
  fireEvent.changeText(screen.getByDisplayValue('Evening Song'), ' Bass line ');
  await pressControl('Import');
  expect(screen.getByText('Added “Bass line”')).toBeOnTheScreen();
  expect(screen.getByText(/0:01 · A2–C3/)).toBeOnTheScreen();
  expect(screen.queryByText('Import melody')).toBeNull();
});

test('importing the same track again offers the existing layer', async () => {
  const {picker} = await openMelodyFile(CHOIR_FILE);
  await pressControl('Import');
  picker.nextFile = {name: 'Evening_Song.mid', bytes: CHOIR_FILE};
  await pressControl('Import file');

  await pressControl('Import');

  expect(screen.getByText('Already in your Library')).toBeOnTheScreen();
});

test('a file opened over the editor returns to its unsaved changes', async () => {
  const {picker} = await openBlankEditor({services: createServices()});
  await pressControl('Add note');
  act(() => picker.openFile({name: 'Choir.mid', bytes: CHOIR_FILE}));
  await advanceTime(0);
  await advanceTime(300);

  await pressControl('Import');

  expect(screen.getByText('Added “Choir”')).toBeOnTheScreen();
  expect(queryNoteGrid()).toHaveAccessibilityValue({text: /^Note 1 of 1/});
});

test('a blank title is explained and blocks Import', async () => {
  await openMelodyFile(CHOIR_FILE);
  fireEvent.changeText(screen.getByDisplayValue('Evening Song'), ' ');
  expect(screen.getByText('Give your melody a title.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import'})).toBeDisabled();
});

test('the preview plays the track and stops at its end', async () => {
  const {audioContext} = await openMelodyFile(CHOIR_FILE);
  await pressControl('Play preview');
  await advanceTime(1000);
  expect(audioContext.sources.map(source => source.frequency.value)).toEqual([
    440, 880,
  ]);
  expect(screen.getByRole('button', {name: 'Play preview'})).toBeOnTheScreen();
});

test('choosing another track stops the preview', async () => {
  const {audioSession} = await openMelodyFile(CHOIR_FILE);
  await pressControl('Play preview');
  expect(audioSession.mode).toBe('playback');
  await pressControl('Bass, 3 notes', 'radio');
  expect(audioSession.mode).toBeNull();
});

test('a track of 2,001 notes is cut once the user agrees', async () => {
  await openMelodyFile(LONG_FILE);
  await pressControl('Import');
  expect(screen.getByText(/the last 1 note of this track/)).toBeOnTheScreen();
  await pressControl('Import them');
  expect(screen.getByText('Added “Song”')).toBeOnTheScreen();
});

test('declining the cut saves nothing', async () => {
  await openMelodyFile(LONG_FILE);
  await pressControl('Import');
  await pressControl('Cancel');
  await advanceTime(500);
  await pressControl('Close');
  expect(screen.getByText(EMPTY_LIBRARY_TITLE)).toBeOnTheScreen();
});

test('after a failed save, the import can be tried again', async () => {
  const {storage} = await openMelodyFile(CHOIR_FILE);
  storage.failsToWrite = true;
  await pressControl('Import');
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  storage.failsToWrite = false;
  await pressControl('Import');
  expect(screen.getByText('Added “Evening Song”')).toBeOnTheScreen();
});

test('the temporary file is removed', async () => {
  const services = createServices();
  const readBytes = jest.spyOn(services.files, 'readBytes');
  await openMelodyFile(CHOIR_FILE, services);
  const [path] = readBytes.mock.lastCall;
  expect(await services.files.getSize(path)).toBeNull();
});

test('a slow import shows progress and can be cancelled', async () => {
  await openMelodyFile(
    CHOIR_FILE,
    createServicesWithSecondRead(() => new Promise(() => {})),
  );
  expect(
    screen.getByRole('progressbar', {name: 'Reading the file'}),
  ).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(screen.getByText(EMPTY_LIBRARY_TITLE)).toBeOnTheScreen();
});

test('a file that cannot be read is not called damaged', async () => {
  await openMelodyFile(
    CHOIR_FILE,
    createServicesWithSecondRead(() => Promise.reject(new Error('ENOENT'))),
  );
  expect(screen.getByText('The file couldn’t be opened')).toBeOnTheScreen();
});

test.each([
  ['This file is damaged or from a newer version', CHOIR_FILE.subarray(0, -10)],
  [
    'This file has only drums',
    createMidiFile([createNoteEvents([36], {channel: 9})]),
  ],
  [
    'This score repeats too many times',
    createScoreFile({
      Voice: [
        `${createXmlNote('C4')}<barline><repeat direction="backward" times="999999999"/></barline>`,
      ],
    }),
  ],
])('"%s" leads back to an unchanged Library', async (message, bytes) => {
  await openMelodyFile(bytes);
  expect(screen.getByText(message)).toBeOnTheScreen();
  await pressControl('Go back');
  expect(screen.getByText(EMPTY_LIBRARY_TITLE)).toBeOnTheScreen();
});
