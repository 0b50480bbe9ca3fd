import {screen} from '@testing-library/react-native';
import {subDays} from 'date-fns';
import {pressControl, renderApp} from '../../../dev/testing/renderApp';
import {upsertLevelReading} from '../../stores/slices/levelReadings';
import {setBpm, setTimeSignature} from '../../stores/slices/metronome';
import {updateSettings} from '../../stores/slices/settings';
import {setTuningId} from '../../stores/slices/tuner';

const addReading = (ageDays, avgDb) =>
  upsertLevelReading({
    id: `reading${ageDays}`,
    startedAt: subDays(new Date(), ageDays).toISOString(),
    durationMs: 10_000,
    minDb: 40,
    avgDb,
    maxDb: 80,
  });

test.each([
  ['Sound Meter, Measure how loud it is around you', () => []],
  [
    'Sound Meter, Last reading 58 dB, yesterday',
    () => [addReading(1, 57.6), addReading(3, 70)],
  ],
  [
    'Tuner, Guitar · Drop D · A4 432 Hz',
    () => [setTuningId('guitarDropD'), updateSettings({a4Hz: 432})],
  ],
  [
    'Metronome, 132 BPM · 6/8',
    () => [setBpm(132), setTimeSignature({num: 6, den: 8})],
  ],
])('a card reads "%s" for the stored state', async (name, createActions) => {
  await renderApp({actions: createActions()});

  await pressControl('Tools', 'tab');

  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});
