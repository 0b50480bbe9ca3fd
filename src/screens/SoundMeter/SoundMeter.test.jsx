import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {seedStore} from '../../../dev/seedStore';
import {createToneSource} from '../../../dev/signals/signalSources';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {selectLevelReadings} from '../../stores/slices/levelReadings';

// The peak value of a sine at -20 dBFS, which reads 74 dB.
const AMPLITUDE = 0.1 * Math.SQRT2;

async function openMeter({amplitude = AMPLITUDE, permission = 'granted'} = {}) {
  const services = createFakeServices();
  services.permissions.microphone = permission;
  services.microphone.setSource(createToneSource({hz: 1000, amplitude}));
  await renderApp({services});
  await pressControl('Tools', 'tab');
  await pressControl(/^Sound Meter/);
  return services;
}

async function startReading(durationMs) {
  const services = await openMeter();
  await pressControl('Start reading');
  await advanceTime(durationMs);
  return services;
}

const loadStoredReadings = async services =>
  selectLevelReadings((await seedStore(services)).getState());

test('an uncalibrated meter shows the level without a comparison', async () => {
  await openMeter();

  expect(screen.getByLabelText('Sound level, 74 dB')).toBeOnTheScreen();
  expect(screen.getByText('Not calibrated')).toBeOnTheScreen();
  expect(screen.queryByText(/^Like /)).toBeNull();
});

test('calibration matches the level to a trusted meter', async () => {
  await openMeter();
  await pressControl('Calibrate');

  fireEvent.changeText(screen.getByLabelText('Your meter reads (dB)'), '62');
  await pressControl('Match my meter');

  expect(screen.getByText('Like a conversation')).toBeOnTheScreen();
});

test('calibration without a number shows an error', async () => {
  await openMeter();
  await pressControl('Calibrate');

  await pressControl('Match my meter');

  expect(screen.getByText('Type a level from 20 to 130.')).toBeOnTheScreen();
});

test('typing removes the calibration error', async () => {
  await openMeter();
  await pressControl('Calibrate');
  await pressControl('Match my meter');

  fireEvent.changeText(screen.getByLabelText('Your meter reads (dB)'), '6');

  expect(screen.queryByText('Type a level from 20 to 130.')).toBeNull();
});

test("calibration can take the device's typical offset", async () => {
  await openMeter();
  await pressControl('Calibrate');

  await pressControl(/typical \+18 dB/);

  expect(screen.getByLabelText('Sound level, 92 dB')).toBeOnTheScreen();
});

test('the comparison follows a drop in level within a second', async () => {
  const {microphone} = await openMeter();
  await pressControl('Calibrate');
  await pressControl(/typical/);

  microphone.setSource(
    createToneSource({hz: 1000, amplitude: AMPLITUDE / 100}),
  );
  await advanceTime(1000);

  // 74 dB + 18 dB - 40 dB is 52 dB.
  expect(screen.getByText('Like light rain')).toBeOnTheScreen();
});

test('clipping is flagged', async () => {
  await openMeter({amplitude: 1});

  expect(screen.getByText('Too loud to measure')).toBeOnTheScreen();
});

test('a reading under 5 s is discarded with a message', async () => {
  const services = await startReading(2000);

  await pressControl(/^Stop/);

  expect(screen.getByText(/needs at least 5 seconds/)).toBeOnTheScreen();
  expect(await loadStoredReadings(services)).toEqual([]);
});

test('a free user sees the reading just taken', async () => {
  await startReading(5000);

  await pressControl(/^Stop and save/);

  expect(
    screen.getByRole('heading', {name: 'Reading saved'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Level over time: from 74 to 74 dB'),
  ).toBeOnTheScreen();
});

test.each([
  ['a call', ({audioSession}) => act(() => audioSession.interrupt())],
  ['a microphone error', ({microphone}) => act(() => microphone.emitError())],
  [
    'going to the background',
    ({appLifecycle}) => act(() => appLifecycle.setForeground(false)),
  ],
  ['leaving the screen', () => pressControl('Back')],
])('%s saves the reading and closes the microphone', async (_, stopAudio) => {
  const services = await startReading(5000);

  await stopAudio(services);
  await advanceTime(0);

  expect(await loadStoredReadings(services)).toMatchObject([{avgDb: 74}]);
  expect(services.microphone.isRunning()).toBe(false);
});

test('a running reading is in storage after a minute', async () => {
  const services = await startReading(60_500);

  expect(await loadStoredReadings(services)).toMatchObject([
    {durationMs: 60_000},
  ]);
});

test('a failed save can be retried', async () => {
  const services = await startReading(5000);
  services.storage.failsToWrite = true;
  await pressControl(/^Stop and save/);

  services.storage.failsToWrite = false;
  await pressControl('Try again');

  expect(await loadStoredReadings(services)).toHaveLength(1);
});

test('a double tap on Stop starts no second reading', async () => {
  await startReading(5000);
  const button = screen.getByRole('button', {name: /^Stop and save/});

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(300);

  expect(screen.queryByText(/^Stop/, {includeHiddenElements: true})).toBeNull();
});

test('Resume measures again after a call', async () => {
  const {audioSession} = await openMeter();
  act(() => audioSession.interrupt());
  expect(screen.getByLabelText('Sound level, not listening')).toBeOnTheScreen();

  await pressControl('Resume');

  expect(screen.getByLabelText('Sound level, 74 dB')).toBeOnTheScreen();
});

test('an undetermined permission is requested on a tap', async () => {
  await openMeter({permission: 'requestable'});

  await pressControl('Allow microphone');

  expect(screen.getByLabelText('Sound level, 74 dB')).toBeOnTheScreen();
});
