import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {seedStore} from '../../../dev/seedStore';
import {createToneSource} from '../../../dev/signals/signalSources';
import {killAfterWrites} from '../../../dev/testing/killAfterWrites';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {selectSessions} from '../../stores/slices/sessions';

async function recordTone(durationMs, services = createFakeServices()) {
  services.microphone.setSource(createToneSource({hz: 440}));
  await renderApp({services});
  await pressControl('Record');
  await advanceTime(durationMs);
  return services;
}

const readStoredSessions = async services =>
  selectSessions((await seedStore(services)).getState());

test('Stop opens the result', async () => {
  await recordTone(3000);

  await pressControl('Stop');

  expect(
    screen.getByRole('button', {name: 'Accuracy, 100%'}),
  ).toBeOnTheScreen();
});

test('a session under 3 seconds is discarded with an explanation', async () => {
  const {files} = await recordTone(1700);

  await pressControl('Stop');

  expect(
    screen.getByText('Takes shorter than 3 seconds are not saved.'),
  ).toBeOnTheScreen();
  expect(await files.listPaths()).toEqual([]);
});

test.each([
  [
    'a call',
    /A call or another app stopped/,
    ({audioSession}) => audioSession.interrupt(),
  ],
  [
    'unplugged headphones',
    /headphones or speaker changed/,
    ({audioSession}) => audioSession.interrupt('routeChange'),
  ],
  [
    'the background',
    /when you left Pitchline/,
    ({appLifecycle}) => appLifecycle.setForeground(false),
  ],
  [
    'a silent microphone',
    /microphone stopped responding/,
    ({microphone}) => (microphone.mode = 'stalled'),
  ],
  ['a full disk', /out of space/, ({files}) => (files.freeBytes = 1000)],
  [
    'a revoked permission',
    /microphone stopped responding/,
    ({microphone, permissions}) => {
      permissions.microphone = 'blocked';
      microphone.emitError();
    },
  ],
])(
  '%s saves the session so far and says why',
  async (name, message, causeStop) => {
    const services = await recordTone(3500);

    act(() => {
      causeStop(services);
    });
    await advanceTime(4500);

    expect(
      screen.getByText(new RegExp(`${message.source}.*saved in History`)),
    ).toBeOnTheScreen();
    expect(await readStoredSessions(services)).toMatchObject([
      {accuracyPct: 100},
    ]);
  },
);

test('leaving the tab saves the session without opening its result', async () => {
  const services = await recordTone(3000);

  await pressControl('Tools', 'tab');

  expect(screen.getByRole('tab', {name: 'Tools'})).toBeSelected();
  expect(await readStoredSessions(services)).toHaveLength(1);
});

test('a session cut off by a kill is recovered with its score at the next launch', async () => {
  const services = createFakeServices();
  // Enough writes for the launch, the session's three files and 4 seconds of audio.
  await recordTone(6000, killAfterWrites(services, 30).services);
  screen.unmount();
  await advanceTime(100);

  await renderApp({services});

  expect(screen.getByText(/cut off has been recovered/)).toBeOnTheScreen();
  expect(await readStoredSessions(services)).toMatchObject([
    {accuracyPct: 100},
  ]);
});

test.each([
  [49_999_999, 'Record'],
  [50_000_000, 'Stop'],
])(
  'with %i free bytes, a tap on Record leaves the button as %s',
  async (freeBytes, buttonName) => {
    const services = createFakeServices();
    services.files.freeBytes = freeBytes;

    await recordTone(0, services);

    expect(screen.getByRole('button', {name: buttonName})).toBeOnTheScreen();
  },
);

test('a double tap on Record starts one session', async () => {
  const {files} = await renderApp();

  fireEvent.press(screen.getByRole('button', {name: 'Record'}));
  await advanceTime(150);
  await pressControl('Stop');

  expect(await files.listNames('sessions')).toHaveLength(1);
});

test('Record right after a discarded session saves one session', async () => {
  const services = await recordTone(200);
  await pressControl('Stop');
  await pressControl('Record');
  await advanceTime(3000);

  await pressControl('Stop');

  expect(await readStoredSessions(services)).toHaveLength(1);
});

test('Record after an interruption reopens the microphone', async () => {
  const services = await renderApp();
  act(() => services.audioSession.interrupt());
  await pressControl('Record');
  await advanceTime(3200);

  await pressControl('Stop');

  expect(await readStoredSessions(services)).toHaveLength(1);
});

test('NaN samples give a result without singing', async () => {
  const {microphone} = await renderApp();
  microphone.setSource(sampleCount => new Float32Array(sampleCount).fill(NaN));
  await pressControl('Record');
  await advanceTime(3000);

  await pressControl('Stop');

  expect(
    screen.getByRole('heading', {name: 'No singing detected'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/NaN/)).toBeNull();
});

test('audio frames do not render the screen again', async () => {
  await recordTone(500);
  const getHeaderButtonProps = () =>
    screen.getByRole('button', {name: 'History'}).props;
  const propsBefore = getHeaderButtonProps();

  await advanceTime(1000);

  expect(getHeaderButtonProps()).toBe(propsBefore);
});
