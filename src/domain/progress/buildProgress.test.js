import {createPracticeLog} from '../../../dev/testing/createPracticeLog';
import {restoreTimeZone, setTimeZone} from '../../../dev/testing/setTimeZone';
import {buildProgress} from './buildProgress';
import {convertDateToDay, convertDayToDate} from './dayNumbers';
import {formatAxisLabel} from './progressLabels';

const NOW = new Date(2027, 0, 11, 12);
const TODAY = '2027-01-11';
const EMPTY_WEEK = new Array(7).fill(null);

const listField = ({points}, field) => points.map(point => point[field]);
const listAxisLabels = ({points}) =>
  points.map((_, index) => formatAxisLabel(points, index)).join(' ');

afterEach(restoreTimeZone);

test('no logs give an empty week for all time', () => {
  const progress = buildProgress([], NOW, null);

  expect(listField(progress, 'melodyAccuracyPct')).toEqual(EMPTY_WEEK);
  expect(progress).toMatchObject({totalMinutes: 0, bpmMax: null});
});

test('a single day is the last point of a week', () => {
  const progress = buildProgress([createPracticeLog(TODAY)], NOW, null);

  expect(listField(progress, 'minutes')).toEqual([0, 0, 0, 0, 0, 0, 1]);
});

test('a day without practice is a gap in accuracy and 0 minutes', () => {
  const logs = [createPracticeLog(TODAY), createPracticeLog('2027-01-09')];

  const progress = buildProgress(logs, NOW, 3);

  expect(listField(progress, 'melodyAccuracyPct')).toEqual([80, null, 80]);
  expect(listField(progress, 'minutes')).toEqual([1, 0, 1]);
});

test('daily accuracy is weighted by scored frames', () => {
  const logs = [
    createPracticeLog(TODAY, {accuracyPct: 100, scoredFrameCount: 300}),
    createPracticeLog(TODAY, {accuracyPct: 20, scoredFrameCount: 100}),
  ];

  expect(buildProgress(logs, NOW, 1).points[0].melodyAccuracyPct).toBe(80);
});

test('melody and free-mode accuracy are separate', () => {
  const logs = [
    createPracticeLog(TODAY, {accuracyPct: 60}),
    createPracticeLog(TODAY, {accuracyPct: 90, isFreeMode: true}),
  ];

  expect(buildProgress(logs, NOW, 1).points[0]).toMatchObject({
    melodyAccuracyPct: 60,
    freeModeAccuracyPct: 90,
  });
});

test('a session without singing adds minutes and no accuracy', () => {
  const log = createPracticeLog(TODAY, {
    accuracyPct: null,
    scoredFrameCount: 0,
  });

  expect(buildProgress([log], NOW, 1).points[0]).toMatchObject({
    minutes: 1,
    melodyAccuracyPct: null,
  });
});

test('totals cover every kind of log inside the range', () => {
  const metronomeFields = {kind: 'metronome', accuracyPct: null, minutes: 5};
  const logs = [
    createPracticeLog(TODAY),
    createPracticeLog(TODAY, {...metronomeFields, bpmMax: 96}),
    createPracticeLog('2027-01-05', {...metronomeFields, bpmMax: 120}),
    createPracticeLog('2027-01-04', {...metronomeFields, bpmMax: 200}),
  ];

  expect(buildProgress(logs, NOW, 7)).toMatchObject({
    totalMinutes: 11,
    sessionCount: 1,
    bpmMax: 120,
  });
});

test('three years become weekly points of minutes per day', () => {
  const logs = Array.from({length: 1095}, (_, ageDays) =>
    createPracticeLog(convertDayToDate(convertDateToDay(TODAY) - ageDays), {
      minutes: 10,
    }),
  );

  const progress = buildProgress(logs, NOW, null);

  // 1095 days are 156 weeks and 3 days.
  expect(listField(progress, 'minutes')).toEqual(new Array(157).fill(10));
  expect(progress).toMatchObject({totalMinutes: 10_950, streakDays: 1095});
});

test.each([
  ['America/New_York', '2027-03-16T03:59:00Z', 'Tue Wed Thu Fri Sat Sun Mon'],
  ['America/New_York', '2027-03-16T04:00:00Z', 'Wed Thu Fri Sat Sun Mon Tue'],
  ['America/New_York', '2027-11-09T04:59:00Z', 'Tue Wed Thu Fri Sat Sun Mon'],
  // Daylight saving starts at midnight here, so 5 September has no 0:00.
  ['America/Santiago', '2027-09-06T15:00:00Z', 'Tue Wed Thu Fri Sat Sun Mon'],
  ['Pacific/Auckland', '2027-01-11T11:00:00Z', 'Wed Thu Fri Sat Sun Mon Tue'],
])('a week in %s at %s has each day once', (timeZone, isoTime, labels) => {
  setTimeZone(timeZone);

  expect(listAxisLabels(buildProgress([], new Date(isoTime), 7))).toBe(labels);
});

test.each(['Pacific/Auckland', 'Europe/London', 'Pacific/Honolulu'])(
  'a log keeps its date when viewed in %s',
  timeZone => {
    setTimeZone(timeZone);
    const now = new Date('2027-01-11T05:00:00Z');

    const {points} = buildProgress([createPracticeLog(TODAY)], now, 7);

    expect(points[6]).toMatchObject({
      lastDay: convertDateToDay(TODAY),
      minutes: 1,
    });
  },
);
