import {createPracticeLog} from '../../../dev/testing/createPracticeLog';
import {restoreTimeZone, setTimeZone} from '../../../dev/testing/setTimeZone';
import {computeRecentMinutes, computeStreakDays} from './practiceTotals';

const createLogs = dates => dates.map(date => createPracticeLog(date));
const NOW = new Date(2027, 0, 11, 12);

afterEach(restoreTimeZone);

test.each([
  ['no logs', [], 0],
  ['two logs today', ['2027-01-11', '2027-01-11'], 1],
  ['a run that reached yesterday', ['2027-01-10', '2027-01-09'], 2],
  ['a run that ended two days ago', ['2027-01-09', '2027-01-08'], 0],
  ['a run after a gap', ['2027-01-11', '2027-01-10', '2027-01-08'], 2],
  ['a log from a wrong clock', ['2035-06-01', '2027-01-11'], 1],
])('counts the streak of %s', (_, dates, expectedDayCount) => {
  expect(computeStreakDays(createLogs(dates), NOW)).toBe(expectedDayCount);
});

test.each([
  ['2027-01-12T04:59:59Z', 1],
  ['2027-01-12T05:00:00Z', 0],
])('a streak ends at local midnight (%s)', (isoTime, expectedDayCount) => {
  setTimeZone('America/New_York');
  const logs = createLogs(['2027-01-10']);

  expect(computeStreakDays(logs, new Date(isoTime))).toBe(expectedDayCount);
});

test.each([
  ['23', '2027-03-15T04:30:00Z', ['2027-03-15', '2027-03-14', '2027-03-13']],
  ['25', '2027-11-08T04:30:00Z', ['2027-11-07', '2027-11-06', '2027-11-05']],
])('a streak crosses a day of %s hours', (_, isoTime, dates) => {
  setTimeZone('America/New_York');

  expect(computeStreakDays(createLogs(dates), new Date(isoTime))).toBe(3);
});

test('a log still counts after travel to a time zone where it is yesterday', () => {
  const logs = createLogs(['2027-01-12', '2027-01-11']);
  setTimeZone('Pacific/Honolulu');

  expect(computeStreakDays(logs, new Date('2027-01-12T05:00:00Z'))).toBe(2);
});

test('recent minutes cover today and the days before it', () => {
  const logs = [
    createPracticeLog('2027-01-11', {minutes: 1.5}),
    createPracticeLog('2027-01-05', {minutes: 10}),
    createPracticeLog('2027-01-04', {minutes: 100}),
  ];

  expect(computeRecentMinutes(logs, NOW, 7)).toBe(11.5);
});
