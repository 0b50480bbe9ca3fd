import {computeNoteTendencies} from './computeNoteTendencies';
import {convertDateToDay, filterLogsByDay, findLastDay} from './dayNumbers';
import {computeStreakDays, computeTotalMinutes} from './practiceTotals';

/**
 * @typedef {object} ProgressPoint One day, or one week in a long range.
 * @property {number} firstDay A day number.
 * @property {number} lastDay
 * @property {number} minutes Per day.
 * @property {number | null} melodyAccuracyPct Null if no frame was scored.
 * @property {number | null} freeModeAccuracyPct
 *
 * @typedef {object} Progress
 * @property {ProgressPoint[]} points Oldest first.
 * @property {number} daysPerPoint
 * @property {number} streakDays Independent of the range.
 * @property {number} totalMinutes
 * @property {number} sessionCount
 * @property {number | null} bpmMax
 * @property {import('./computeNoteTendencies').NoteTendency[]} noteTendencies
 */

const DAYS_PER_WEEK = 7;
const MAX_DAILY_POINT_COUNT = 92;

function findAllTimeFirstDay(logs, lastDay) {
  const firstWeekDay = lastDay - DAYS_PER_WEEK + 1;
  const oldestLog = logs[logs.length - 1];
  return oldestLog
    ? Math.min(firstWeekDay, convertDateToDay(oldestLog.date))
    : firstWeekDay;
}

function computeWeightedAccuracy(logs, isFreeMode) {
  let frameCount = 0;
  let weightedSum = 0;
  for (const log of logs) {
    if (log.accuracyPct !== null && log.isFreeMode === isFreeMode) {
      frameCount += log.scoredFrameCount;
      weightedSum += log.accuracyPct * log.scoredFrameCount;
    }
  }
  return frameCount > 0 ? weightedSum / frameCount : null;
}

/** Points are counted back from `lastDay`, so only the oldest one can be a partial week. */
function buildPoints(logs, {firstDay, lastDay, daysPerPoint}) {
  const pointCount = Math.ceil((lastDay - firstDay + 1) / daysPerPoint);
  const groups = Array.from({length: pointCount}, () => []);
  for (const log of logs) {
    const ageDays = lastDay - convertDateToDay(log.date);
    groups[Math.floor(ageDays / daysPerPoint)].push(log);
  }
  const points = groups.map((group, index) => {
    const pointLastDay = lastDay - index * daysPerPoint;
    const pointFirstDay = Math.max(firstDay, pointLastDay - daysPerPoint + 1);
    return {
      firstDay: pointFirstDay,
      lastDay: pointLastDay,
      minutes: computeTotalMinutes(group) / (pointLastDay - pointFirstDay + 1),
      melodyAccuracyPct: computeWeightedAccuracy(group, false),
      freeModeAccuracyPct: computeWeightedAccuracy(group, true),
    };
  });
  return points.reverse();
}

/**
 * @param {object[]} logs PracticeLogs, sorted from the newest date to the oldest.
 * @param {Date} now
 * @param {number | null} dayCount The length of the range, today included. Null is all time.
 * @returns {Progress}
 */
export function buildProgress(logs, now, dayCount) {
  const lastDay = findLastDay(logs, now);
  const firstDay =
    dayCount === null
      ? findAllTimeFirstDay(logs, lastDay)
      : lastDay - dayCount + 1;
  const daysPerPoint =
    lastDay - firstDay < MAX_DAILY_POINT_COUNT ? 1 : DAYS_PER_WEEK;
  const rangeLogs = filterLogsByDay(logs, firstDay, lastDay);

  return {
    points: buildPoints(rangeLogs, {firstDay, lastDay, daysPerPoint}),
    daysPerPoint,
    streakDays: computeStreakDays(logs, now),
    totalMinutes: computeTotalMinutes(rangeLogs),
    sessionCount: rangeLogs.filter(({kind}) => kind === 'pitch').length,
    bpmMax: rangeLogs.reduce(
      (maxBpm, {bpmMax}) => (bpmMax > maxBpm ? bpmMax : maxBpm),
      null,
    ),
    noteTendencies: computeNoteTendencies(rangeLogs),
  };
}
