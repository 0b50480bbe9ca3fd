import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {seedStore} from '../../../dev/seedStore';
import {
  createRoomSource,
  synthesizeClap,
} from '../../../dev/signals/simulatedRoom';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {selectSettings, updateSettings} from '../../stores/slices/settings';

const RUN_DURATION_MS = 10_500;
const CLAP = synthesizeClap(0.3);

async function openCalibration({services, actions} = {}) {
  const appServices = await renderApp({services, actions});
  await pressControl('Profile', 'tab');
  await pressControl(/^Settings/);
  await pressControl(/^Timing calibration/);
  return appServices;
}

/** Runs the test in a room where each click returns after 180 ms, with a clap for each of `clapDelaysMs`. */
async function runClapTest({audioContext, microphone}, clapDelaysMs) {
  const captureStartS = audioContext.currentTime;
  const getSounds = () =>
    audioContext.sources.flatMap(({startS, buffer}, index) => {
      const timeMs = (startS - captureStartS) * 1000;
      const clapDelayMs = clapDelaysMs[index - 4];
      const click = {timeMs: timeMs + 180, samples: buffer.getChannelData(0)};
      return clapDelayMs === undefined
        ? [click]
        : [click, {timeMs: timeMs + clapDelayMs, samples: CLAP}];
    });
  microphone.setSource(createRoomSource(getSounds));
  await pressControl('Start');
  await advanceTime(RUN_DURATION_MS);
}

const readSettings = async services =>
  selectSettings((await seedStore(services)).getState());
const moveSlider = valueMs =>
  fireEvent(screen.getByLabelText('Delay'), 'valueChange', valueMs);

test('a delay of 180 ms is calibrated to within 15 ms', async () => {
  const services = await openCalibration();

  await runClapTest(services, [160, 200, 175, 185, 150, 210, 170, 190]);

  const {latencyMs} = await readSettings(services);
  expect(Math.abs(latencyMs - 180)).toBeLessThanOrEqual(15);
  expect(screen.getByText(`Delay set to ${latencyMs} ms`)).toBeOnTheScreen();
});

test.each([
  ['the speaker alone', [], 'Too few claps heard'],
  [
    'uneven claps',
    [20, 300, 120, 250, 60, 180, 400, 170],
    'Your claps were uneven',
  ],
])('a run with %s keeps the stored delay', async (_, delaysMs, title) => {
  const services = await openCalibration({
    actions: [updateSettings({latencyMs: 70})],
  });

  await runClapTest(services, delaysMs);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect((await readSettings(services)).latencyMs).toBe(70);
});

test('Cancel releases the microphone and returns to the instructions', async () => {
  const {microphone} = await openCalibration();
  await pressControl('Start');

  await pressControl('Cancel');

  expect(microphone.isRunning()).toBe(false);
  expect(screen.getByText('Clap with eight clicks')).toBeOnTheScreen();
});

test('a route change ends the run', async () => {
  const {audioSession} = await openCalibration();
  await pressControl('Start');

  await act(async () => audioSession.interrupt('routeChange'));

  expect(screen.getByText('The test was interrupted')).toBeOnTheScreen();
});

test('a microphone that cannot start is explained', async () => {
  const {microphone} = await openCalibration();
  microphone.mode = 'failToStart';

  await pressControl('Start');

  expect(screen.getByText(/microphone is not responding/)).toBeOnTheScreen();
});

test.each([
  ['speaker', {latencyMs: 120, bluetoothLatencyMs: null}],
  ['bluetooth', {latencyMs: null, bluetoothLatencyMs: 120}],
])('the slider sets only the delay of the %s route', async (route, values) => {
  const services = createFakeServices();
  services.audioSession.outputRoute = route;
  await openCalibration({services});

  moveSlider(120);
  await advanceTime(1000);

  expect(await readSettings(services)).toMatchObject(values);
});

test('Reset restores the default of the device', async () => {
  const services = createFakeServices();
  services.microphone.defaultLatencyMs = 40;
  await openCalibration({services, actions: [updateSettings({latencyMs: 70})]});

  await pressControl(/^Reset/);

  expect(screen.getByText('40 ms')).toBeOnTheScreen();
});

test('the slider is available while the microphone is denied', async () => {
  const services = createFakeServices();
  services.permissions.microphone = 'blocked';

  await openCalibration({services});

  expect(screen.getByText('The microphone is off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Delay')).toBeOnTheScreen();
});
