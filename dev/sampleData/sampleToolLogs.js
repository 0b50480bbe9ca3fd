import {subDays} from 'date-fns';
import {formatLocalDate} from '../../src/domain/calendar/localDates';
import {upsertPracticeLog} from '../../src/stores/slices/practiceLogs';
import {createRandom} from '../signals/createRandom';

const DAY_COUNTS = {typical: 40, heavy: 3 * 365};
const LOG_COUNTS = {typical: 26, heavy: 200};

/** @param {'typical' | 'heavy'} profile */
export function createToolLogActions(profile) {
  const getRandom = createRandom(11);
  const logCount = LOG_COUNTS[profile];

  function createLog(_, index) {
    const ageRatio = index / logCount;
    const ageDays = Math.floor(ageRatio * DAY_COUNTS[profile]);
    const isMetronome = index % 3 !== 2;
    return {
      id: `sample-tool-log-${index}`,
      kind: isMetronome ? 'metronome' : 'tuner',
      date: formatLocalDate(subDays(Date.now(), ageDays)),
      minutes: isMetronome ? 4 + 12 * getRandom() : 0.5 + 2 * getRandom(),
      bpmMax: isMetronome
        ? Math.round(132 - 50 * ageRatio - 12 * getRandom())
        : null,
      accuracyPct: null,
    };
  }

  const logs = Array.from({length: logCount}, createLog);
  // Dispatching without awaiting lets redux-persist write the slice once.
  return [dispatch => logs.forEach(log => dispatch(upsertPracticeLog(log)))];
}
