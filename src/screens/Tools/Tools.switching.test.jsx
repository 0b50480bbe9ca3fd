import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {createToneSource} from '../../../dev/signals/signalSources';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const MICROPHONE_START_DELAY_MS = 50;

/** Returns services whose microphone starts more slowly than the user changes screens. */
function createSlowServices() {
  const services = createFakeServices();
  const {start} = services.microphone;
  services.microphone.start = async handlers => {
    await new Promise(resolve =>
      setTimeout(resolve, MICROPHONE_START_DELAY_MS),
    );
    return start(handlers);
  };
  return services;
}

async function pressQuickly(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(10);
}

/** Starts every tool and Practice in turn, and ends on the Tools tab. */
async function switchBetweenScreens() {
  await pressQuickly(/^Tuner/);
  await pressQuickly('Back');
  await pressQuickly('Practice', 'tab');
  await pressQuickly('Tools', 'tab');
  await pressQuickly(/^Metronome/);
  await pressQuickly('Start');
  // The metronome starts after the queued microphone requests, which the next press would cancel.
  await advanceTime(4 * MICROPHONE_START_DELAY_MS);
  await pressQuickly('Back');
  await pressQuickly(/^Sound Meter/);
  await pressQuickly('Back');
}

test('switching quickly leaves no audio resource or timer behind', async () => {
  const services = await renderApp({services: createSlowServices()});
  await pressControl('Tools', 'tab');
  await advanceTime(2000);
  const timerCount = jest.getTimerCount();

  await switchBetweenScreens();
  await advanceTime(2000);

  expect({
    isMicrophoneRunning: services.microphone.isRunning(),
    audioMode: services.audioSession.mode,
    isKeptAwake: services.keepAwake.isEnabled,
    timerCount: jest.getTimerCount(),
  }).toEqual({
    isMicrophoneRunning: false,
    audioMode: null,
    isKeptAwake: false,
    timerCount,
  });
});

test('the screen opened last receives the microphone', async () => {
  const {microphone} = await renderApp({services: createSlowServices()});
  microphone.setSource(createToneSource({hz: 440}));
  await pressQuickly('Tools', 'tab');
  await switchBetweenScreens();

  await pressQuickly(/^Tuner/);
  await advanceTime(0);
  await advanceTime(1000);

  expect(screen.getByText('0¢ · In tune')).toBeOnTheScreen();
});
