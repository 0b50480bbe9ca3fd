import {screen} from '@testing-library/react-native';
import {
  createHistoryActions,
  generateSessionRecords,
} from '../../../dev/sampleData/sampleSessions';
import {pressControl, renderApp} from '../../../dev/testing/renderApp';

async function openHistory(count) {
  jest.setSystemTime(new Date(2027, 0, 11, 22));
  // The newest session is 60 hours old: 9 January at 10:00.
  const records = generateSessionRecords({count, intervalHours: 8}, new Date());
  await renderApp({actions: createHistoryActions(records)});
  await pressControl('History');
}

test('an empty History leads to Practice', async () => {
  await openHistory(0);

  await pressControl('Start singing');

  expect(screen.getByRole('button', {name: 'Record'})).toBeOnTheScreen();
});

test('groups sessions by local day', async () => {
  await openHistory(3);

  expect(
    screen
      .getAllByRole('heading', {name: /January/})
      .map(({props}) => props.children),
  ).toEqual(['Saturday, 9 January', 'Friday, 8 January']);
});

test('shows the space that the recordings use', async () => {
  await openHistory(3);

  // 3 × 30 s × 88,200 bytes per second.
  expect(
    screen.getByText('3 recordings use 7.9 MB on this phone'),
  ).toBeOnTheScreen();
});

test('deletes several selected sessions at once', async () => {
  await openHistory(3);
  await pressControl('Select');
  await pressControl(/10:00/, 'checkbox');
  await pressControl(/18:00/, 'checkbox');

  await pressControl('Delete 2');
  await pressControl('Delete');

  expect(screen.getByText(/^1 recording uses/)).toBeOnTheScreen();
});

test('Back leaves selection mode before it leaves History', async () => {
  await openHistory(3);
  await pressControl('Select');

  await pressControl('Back');

  expect(screen.getByRole('button', {name: 'Select'})).toBeOnTheScreen();
});

test('mounts only the visible rows of 5,000 sessions', async () => {
  await openHistory(5000);

  expect(screen.getAllByRole('button', {name: /Accuracy/}).length).toBeLessThan(
    40,
  );
});
