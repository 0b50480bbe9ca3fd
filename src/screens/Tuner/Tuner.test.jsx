import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {seedStore} from '../../../dev/seedStore';
import {createToneSource} from '../../../dev/signals/signalSources';
import {
  advanceTime,
  layOutViews,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {selectPracticeLogs} from '../../stores/slices/practiceLogs';
import {selectSettings} from '../../stores/slices/settings';
import {setTuningId} from '../../stores/slices/tuner';

const WITH_GUITAR = {actions: [setTuningId('guitar')]};

async function openTuner(options) {
  const services = await renderApp(options);
  await pressControl('Tools', 'tab');
  await pressControl(/^Tuner/);
  layOutViews();
  return services;
}

function playTone({microphone}, hz, durationMs = 700) {
  microphone.setSource(createToneSource({hz}));
  return advanceTime(durationMs);
}

const readStoredState = async services =>
  (await seedStore(services)).getState();

test('starts in chromatic mode and shows no note in silence', async () => {
  await openTuner();

  expect(
    screen.getByRole('button', {name: /^Instrument: Chromatic/}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Play a note')).toBeOnTheScreen();
});

test('shows the string, the direction and the frequencies', async () => {
  await playTone(await openTuner(WITH_GUITAR), 145.7);

  expect(screen.getByRole('status', {name: 'D3, Tune up'})).toBeOnTheScreen();
  expect(screen.getByText('−13¢ · Tune up')).toBeOnTheScreen();
  expect(screen.getByText('145.7 Hz · target 146.8 Hz')).toBeOnTheScreen();
});

test('a string in tune gets a tick and one haptic pulse', async () => {
  const services = await openTuner(WITH_GUITAR);

  await playTone(services, 110, 1500);

  expect(screen.getByText('0¢ · In tune')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'String 5, A2, tuned'}),
  ).toBeOnTheScreen();
  expect(
    services.haptics.triggeredKinds.filter(kind => kind === 'success'),
  ).toHaveLength(1);
});

test('remembers the instrument after a relaunch', async () => {
  const services = await openTuner();
  await pressControl(/^Instrument/);
  await pressControl('Bass, 5-string', 'radio');
  await advanceTime(1000);
  screen.unmount();

  await openTuner({services});

  expect(screen.getByRole('button', {name: 'String 5, B0'})).toBeOnTheScreen();
});

test('the A4 stepper changes the shared setting', async () => {
  const services = await openTuner();

  await pressControl('Increase A4 reference');
  await advanceTime(1000);

  expect(selectSettings(await readStoredState(services)).a4Hz).toBe(441);
});

describe('a tapped string', () => {
  test('plays a sine of 2 seconds at its frequency', async () => {
    const {audioContext} = await openTuner(WITH_GUITAR);

    await pressControl('String 5, A2');

    const [{type, frequency, startS, stopS}] = audioContext.sources;
    expect([type, frequency.value]).toEqual(['sine', 110]);
    expect(stopS - startS).toBeCloseTo(2);
  });

  test('is not tuned by its own reference tone', async () => {
    const services = await openTuner(WITH_GUITAR);

    await pressControl('String 5, A2');
    await playTone(services, 110, 1700);

    expect(screen.getByText('Playing A2')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'String 5, A2, locked'}),
    ).toBeOnTheScreen();
  });

  test('stays the target after its tone', async () => {
    const services = await openTuner(WITH_GUITAR);
    await pressControl('String 5, A2');
    await advanceTime(2000);

    await playTone(services, 146.83);

    expect(screen.getByText('+500¢ · Tune down')).toBeOnTheScreen();
    expect(screen.getByText(/^Hearing D3/)).toBeOnTheScreen();
  });

  test('is released by Auto', async () => {
    const services = await openTuner(WITH_GUITAR);
    await pressControl('String 5, A2');

    await pressControl('Auto');
    await playTone(services, 146.83);

    expect(screen.getByRole('status', {name: 'D3, In tune'})).toBeOnTheScreen();
  });
});

describe('microphone', () => {
  test('an interruption removes the reading until Resume', async () => {
    const services = await openTuner();
    await playTone(services, 440);

    act(() => services.audioSession.interrupt());
    expect(screen.queryByText(/In tune/)).toBeNull();

    await pressControl('Resume');
    await advanceTime(400);
    expect(screen.getByText('0¢ · In tune')).toBeOnTheScreen();
  });

  test.each([
    ['requestable', 'Allow microphone'],
    ['blocked', 'Open Settings'],
  ])('a %s permission shows "%s"', async (status, name) => {
    const services = createFakeServices();
    services.permissions.microphone = status;

    await openTuner({services});

    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
    expect(services.microphone.isRunning()).toBe(false);
  });

  test('leaving closes it and cuts the reference tone short', async () => {
    const {audioContext, microphone} = await openTuner();
    await pressControl('Hear A4');

    await pressControl('Back');

    expect(microphone.isRunning()).toBe(false);
    expect(audioContext.sources[0].stopS).toBeLessThan(
      audioContext.currentTime,
    );
  });
});

test.each([
  [29_000, []],
  [30_000, ['tuner']],
])('leaving after %i ms logs %j', async (durationMs, kinds) => {
  const services = await openTuner();
  await advanceTime(durationMs);

  await pressControl('Back');

  expect(
    selectPracticeLogs(await readStoredState(services)).map(({kind}) => kind),
  ).toEqual(kinds);
});
