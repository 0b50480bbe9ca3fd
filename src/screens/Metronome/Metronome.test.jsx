import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {seedStore} from '../../../dev/seedStore';
import {
  advanceTime,
  layOutViews,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {DEFAULT_SETUP} from '../../domain/metronome/metronomeSetup';
import {
  enableTrainer,
  selectMetronomeSetup,
  setBpm,
  upsertMetronomePreset,
} from '../../stores/slices/metronome';
import {selectPracticeLogs} from '../../stores/slices/practiceLogs';

const TRAINER = {startBpm: 60, endBpm: 80, step: 10, barsPerStep: 2};
const PRESET = {...DEFAULT_SETUP, id: 'waltz', name: 'Waltz', bpm: 144};

async function openMetronome(options) {
  const services = await renderApp(options);
  await pressControl('Tools', 'tab');
  await pressControl(/^Metronome/);
  layOutViews({width: 358, height: 200});
  return services;
}

const getDisplayedBpm = () =>
  screen.getByRole('slider', {name: 'Tempo'}).props['aria-valuenow'];
const getAccentedBeats = () =>
  screen
    .getAllByRole('checkbox')
    .flatMap((dot, index) =>
      dot.props.accessibilityState.checked ? [index + 1] : [],
    );
const readLogs = async services =>
  selectPracticeLogs((await seedStore(services)).getState());

test.each([
  ['Faster', 91],
  ['Slower', 89],
])('%s changes 90 BPM to %i', async (name, bpm) => {
  await openMetronome();

  await pressControl(name);

  expect(getDisplayedBpm()).toBe(bpm);
});

test.each([
  ['Faster', 300],
  ['Slower', 20],
])('%s is disabled at %i BPM', async (name, bpm) => {
  await openMetronome({actions: [setBpm(bpm)]});

  expect(screen.getByRole('button', {name})).toBeDisabled();
});

test('a touch at the top of the dial sets the middle of the range', async () => {
  await openMetronome();

  act(() =>
    fireGestureHandler(getByGestureTestId('tempoDial'), [
      {state: State.BEGAN, x: 100, y: 10},
      {state: State.ACTIVE, x: 100, y: 10},
    ]),
  );

  expect(getDisplayedBpm()).toBe(160);
});

test('taps 300 ms apart set 200 BPM', async () => {
  await openMetronome();

  await pressControl('Tap tempo');
  await pressControl('Tap tempo');

  expect(getDisplayedBpm()).toBe(200);
});

test('pressing a beat toggles its accent', async () => {
  await openMetronome();

  await pressControl('Accent on beat 1', 'checkbox');
  await pressControl('Accent on beat 3', 'checkbox');

  expect(getAccentedBeats()).toEqual([3]);
});

test('choosing 6/8 accents in threes', async () => {
  await openMetronome();

  await pressControl(/^Time signature/);
  await pressControl('6/8', 'radio');
  await pressControl('Close');

  expect(getAccentedBeats()).toEqual([1, 4]);
});

test('a change while running keeps the beat grid', async () => {
  const {audioContext} = await openMetronome({actions: [setBpm(60)]});

  await pressControl('Start');
  await pressControl('8ths', 'radio');
  await advanceTime(1500);

  const [first, ...others] = audioContext.sources;
  expect(others.map(({startS}) => startS - first.startS)).toEqual(
    [1, 1.5, 2].map(timeS => expect.closeTo(timeS, 5)),
  );
});

test('changing the tempo turns the trainer off at its current step', async () => {
  await openMetronome({actions: [enableTrainer(TRAINER)]});
  await pressControl('Start');
  await advanceTime(8500);

  await pressControl('Faster');

  expect(getDisplayedBpm()).toBe(71);
  expect(screen.getByRole('switch', {name: 'Tempo trainer'})).not.toBeChecked();
});

test('the trainer keeps its values while it is off', async () => {
  await openMetronome({actions: [enableTrainer(TRAINER), setBpm(200)]});

  await pressControl('Tempo trainer', 'switch');

  expect(getDisplayedBpm()).toBe(60);
});

test('the screen stays awake only while running', async () => {
  const {keepAwake} = await openMetronome();

  await pressControl('Start');
  expect(keepAwake.isEnabled).toBe(true);
  await pressControl('Stop');
  expect(keepAwake.isEnabled).toBe(false);
});

test.each([
  ['Stop', () => pressControl('Stop')],
  ['leaving the screen', () => pressControl('Back')],
  [
    'leaving the app',
    ({appLifecycle}) => act(() => appLifecycle.setForeground(false)),
  ],
])('%s after 30 s logs the run with its highest tempo', async (_, stop) => {
  const trainer = {...TRAINER, startBpm: 40, endBpm: 20};
  const services = await openMetronome({actions: [enableTrainer(trainer)]});
  await pressControl('Start');
  await advanceTime(29_700);

  await stop(services);
  await advanceTime(1000);

  expect(await readLogs(services)).toMatchObject([
    {kind: 'metronome', minutes: 0.5, bpmMax: 40},
  ]);
});

test('a run under 30 s is not logged', async () => {
  const services = await openMetronome({actions: [setBpm(20)]});
  await pressControl('Start');
  await advanceTime(29_600);

  await pressControl('Stop');

  expect(await readLogs(services)).toEqual([]);
});

test('an interruption stops it and offers to resume', async () => {
  const {audioSession} = await openMetronome();
  await pressControl('Start');

  act(() => audioSession.interrupt());
  expect(screen.getByText(/Stopped for a call/)).toBeOnTheScreen();
  await pressControl('Resume');

  expect(audioSession.mode).toBe('playback');
});

test('a failure to start the audio is explained', async () => {
  const {audioSession} = await openMetronome();
  audioSession.activate = () => Promise.reject(new Error('Session is busy'));

  await pressControl('Start');

  expect(screen.getByText(/The sound could not start/)).toBeOnTheScreen();
});

test('the last setup is restored after a relaunch', async () => {
  const services = await openMetronome();
  await pressControl('Faster');
  screen.unmount();

  await openMetronome({services});

  expect(getDisplayedBpm()).toBe(91);
});

test('the current setup is saved under a trimmed name', async () => {
  await openMetronome({actions: [setBpm(144)]});
  await pressControl('Saved setups');

  fireEvent.changeText(screen.getByLabelText(/current setup/), ' Waltz ');
  await pressControl('Save');

  expect(screen.getByLabelText('Load Waltz, 144 BPM · 4/4')).toBeOnTheScreen();
});

test('loading a saved setup replaces the current one', async () => {
  const services = await openMetronome({
    actions: [enableTrainer(TRAINER), upsertMetronomePreset(PRESET)],
  });
  await pressControl('Saved setups');

  await pressControl(/^Load Waltz,/);

  const store = await seedStore(services);
  expect(selectMetronomeSetup(store.getState())).toEqual({
    ...DEFAULT_SETUP,
    bpm: 144,
  });
});

test('a saved setup is deleted after a confirmation', async () => {
  await openMetronome({actions: [upsertMetronomePreset(PRESET)]});
  await pressControl('Saved setups');

  await pressControl('Delete Waltz');
  await pressControl('Delete');
  await advanceTime(500);

  expect(screen.getByText('No saved setups yet')).toBeOnTheScreen();
});
