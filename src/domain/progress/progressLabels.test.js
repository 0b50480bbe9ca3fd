import {convertDateToDay} from './dayNumbers';
import {
  describeAccuracyChange,
  formatAxisLabel,
  formatPracticeTime,
} from './progressLabels';

test.each([
  [0, '0', 'min'],
  [0.4, '<1', 'min'],
  [0.5, '1', 'min'],
  [599, '599', 'min'],
  [600, '10', 'hours'],
])('formats %d minutes as %s %s', (minutes, value, unit) => {
  expect(formatPracticeTime(minutes)).toEqual({value, unit});
});

test.each([
  [7, 'Mon'],
  [8, '11 Jan'],
  [366, 'Jan 2027'],
])('labels the last point of %d days as "%s"', (dayCount, label) => {
  const lastDay = convertDateToDay('2027-01-11');
  const points = [{firstDay: lastDay - dayCount + 1, lastDay}];
  expect(formatAxisLabel(points, 0)).toBe(label);
});

test.each([
  [[null, 70, null], null],
  [[70, null, 80], 'up from 70% to 80%'],
  [[80, 90, 70], 'down from 80% to 70%'],
  [[79.6, 80.4], 'steady at 80%'],
])('describes the accuracies %j as %j', (accuraciesPct, text) => {
  expect(describeAccuracyChange(accuraciesPct)).toBe(text);
});
