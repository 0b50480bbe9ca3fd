import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {createFakeBilling} from '../../../dev/fakeBilling';
import {seedStore} from '../../../dev/seedStore';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {THEMES} from '../../constants/theme';
import {selectSettings} from '../../stores/slices/settings';

async function openSettings({permission = 'granted', billingOptions} = {}) {
  const services = createFakeServices({
    billing: createFakeBilling(billingOptions),
  });
  services.permissions.microphone = permission;
  await renderApp({services});
  await pressControl('Profile', 'tab');
  await pressControl(/Settings$/);
  return services;
}

async function moveSlider(label, stepCount, services) {
  fireEvent(screen.getByLabelText(label), 'valueChange', stepCount);
  await advanceTime(300);
  return selectSettings((await seedStore(services)).getState());
}

test('applies the chosen theme at once', async () => {
  await openSettings();
  await pressControl('Light', 'radio');
  expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({
    color: THEMES.light.colors.text,
  });
  await pressControl('Dark', 'radio');
  expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({
    color: THEMES.dark.colors.text,
  });
});

test('stores the pitch tolerance', async () => {
  const services = await openSettings();
  const settings = await moveSlider('Pitch tolerance', 30, services);
  expect(settings.toleranceCents).toBe(10 + 30);
});

test('moving the meter offset marks the meter as calibrated', async () => {
  const services = await openSettings();
  expect(await moveSlider('Calibration', 28, services)).toMatchObject({
    meterOffsetDb: -40 + 28,
    isMeterCalibrated: true,
  });
});

test('Request asks for the microphone', async () => {
  await openSettings({permission: 'requestable'});
  await pressControl('Request');
  expect(screen.getByLabelText('Microphone, Allowed')).toBeOnTheScreen();
});

test('a blocked microphone leads to the system settings', async () => {
  const {permissions} = await openSettings({permission: 'blocked'});
  await pressControl('Open system settings');
  expect(permissions.openSettingsCount).toBe(1);
});

test('shows a permission that was granted in the system settings', async () => {
  const {appLifecycle, permissions} = await openSettings({
    permission: 'blocked',
  });
  permissions.microphone = 'granted';
  act(() => appLifecycle.setForeground(true));
  await advanceTime(0);
  expect(screen.getByLabelText('Microphone, Allowed')).toBeOnTheScreen();
});

test.each([
  [{isSubscribed: true}, /subscription is restored/],
  [{isSubscribed: false}, /Nothing to restore/],
  [{mode: 'offline'}, /store could not be reached/],
])('Restore purchases with %j shows %s', async (billingOptions, message) => {
  await openSettings({billingOptions});
  await pressControl(/Restore purchases/);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('the Privacy Policy says that there is no cloud backup', async () => {
  await openSettings();
  await pressControl(/Privacy Policy/);
  expect(
    screen.getByRole('heading', {name: 'No cloud backup'}),
  ).toBeOnTheScreen();
});

test.each(['Timing calibration', 'Terms of Use'])(
  'the row "%s" opens its screen',
  async title => {
    await openSettings();
    await pressControl(new RegExp(title));
    expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
  },
);
