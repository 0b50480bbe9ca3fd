import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {renderPractice} from '../../../dev/testing/practiceDriver';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

describe('the live view', () => {
  test('shows the note and its deviation without a tap', async () => {
    await renderPractice({hz: 440.5, settings: {selectedLayerId: null}});

    await advanceTime(300);

    expect(screen.getByLabelText('A4, +2 cents')).toBeOnTheScreen();
  });

  test('asks a singer under the level gate to move closer', async () => {
    await renderPractice();

    await advanceTime(1600);

    expect(screen.getByLabelText('Move closer')).toBeOnTheScreen();
  });

  test('names a voice that is below the visible rows', async () => {
    await renderPractice({hz: 110});

    await advanceTime(300);

    expect(screen.getByText('You are on A2')).toBeOnTheScreen();
  });

  test('shows an A4 other than 440', async () => {
    await renderPractice({settings: {a4Hz: 432}});

    expect(screen.getByText(/A4 432 Hz/)).toBeOnTheScreen();
  });

  test('closes the microphone on leaving the tab', async () => {
    const {microphone} = await renderPractice();

    await pressControl('Tools', 'tab');

    expect(microphone.isRunning()).toBe(false);
  });

  test('keeps listening when headphones are connected', async () => {
    const {audioSession, microphone} = await renderPractice();

    act(() => audioSession.interrupt('routeChange'));
    await advanceTime(100);

    expect(microphone.isRunning()).toBe(true);
  });

  test('says how to finish once the melody has ended', async () => {
    await renderPractice();
    await pressControl('Record');

    await advanceTime(6000);

    expect(screen.getByText(/Tap Stop for your score/)).toBeOnTheScreen();
  });

  test('explains a microphone that fails to start', async () => {
    const services = createFakeServices();
    services.microphone.mode = 'failToStart';

    await renderPractice({services});

    expect(
      screen.getByText(/The microphone is not responding/),
    ).toBeOnTheScreen();
  });
});

describe('permission', () => {
  const createServicesWith = microphone => {
    const services = createFakeServices();
    services.permissions.microphone = microphone;
    return services;
  };

  test('an undetermined permission is requested on the first tap', async () => {
    const {microphone} = await renderApp({
      services: createServicesWith('requestable'),
    });

    await pressControl('Allow microphone');

    expect(microphone.isRunning()).toBe(true);
  });

  test('a denied permission leads to the system settings', async () => {
    const {permissions} = await renderApp({
      services: createServicesWith('blocked'),
    });

    await pressControl('Open Settings');

    expect(permissions.openSettingsCount).toBe(1);
  });
});
