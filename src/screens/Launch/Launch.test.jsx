import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../dev/createFakeServices';
import {seedStore} from '../../../dev/seedStore';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {selectSettings, updateSettings} from '../../stores/slices/settings';

const LAYERS_KEY = 'slice:layers#0';
const SETTINGS_KEY = 'slice:settings#0';

async function createServicesWithData() {
  const services = createFakeServices();
  await seedStore(services, [updateSettings({a4Hz: 432})]);
  return services;
}

const readStoredA4Hz = async services =>
  selectSettings((await seedStore(services)).getState()).a4Hz;

const FAULTS = [
  ['Your data did not load', storage => (storage.failsToRead = true)],
  ['Some data is damaged', ({values}) => values.set(SETTINGS_KEY, '{"a4Hz":')],
  [
    'Some data is damaged',
    ({values}) =>
      values.set(LAYERS_KEY, values.get(LAYERS_KEY).replace('[]', '[null]')),
  ],
  [
    'Update Pitchline',
    ({values}) =>
      values.set(SETTINGS_KEY, values.get(SETTINGS_KEY).replace(':1,', ':99,')),
  ],
];

test.each(FAULTS)(
  'shows "%s" and writes nothing (case %#)',
  async (title, injectFault) => {
    const services = await createServicesWithData();
    injectFault(services.storage);
    const storedValues = new Map(services.storage.values);

    await renderApp({services});
    await advanceTime(10_000);

    expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
    expect(services.storage.values).toEqual(storedValues);
  },
);

test('Try again opens the app once storage can be read', async () => {
  const services = await createServicesWithData();
  services.storage.failsToRead = true;
  await renderApp({services});

  services.storage.failsToRead = false;
  await pressControl('Try again');

  expect(screen.getByRole('tab', {name: 'Practice'})).toBeOnTheScreen();
});

test('keeps the stored data when a read takes 8 seconds', async () => {
  const services = await createServicesWithData();
  services.storage.readDelayMs = 8000;

  await renderApp({services});
  await advanceTime(20_000);
  services.storage.readDelayMs = 0;

  expect(await readStoredA4Hz(services)).toBe(432);
});

test('continuing without corrupt data keeps a copy of it', async () => {
  const services = await createServicesWithData();
  services.storage.values.set(SETTINGS_KEY, '{"a4Hz":');
  await renderApp({services});

  await pressControl('Continue without it');
  await pressControl('Continue');

  expect(screen.getByRole('tab', {name: 'Practice'})).toBeOnTheScreen();
  expect([...services.storage.values.values()]).toContain('{"a4Hz":');
});
