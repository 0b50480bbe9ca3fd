import {formatNoteName} from '../pitch/noteNames';

const MIN_PITCH_COUNT = 3;
const MIN_OVERALL_SHARE = 0.75;
const MIN_RUN_LENGTH = 2;

/** Describes a run of one direction at the start of `tendencies`, or returns null. */
function describeLeadingRun(tendencies, preposition) {
  const {direction} = tendencies[0];
  const runLength = tendencies.findIndex(item => item.direction !== direction);
  return direction !== 'centered' && runLength >= MIN_RUN_LENGTH
    ? `You sing ${direction} ${preposition} ${formatNoteName(tendencies[runLength].midi)}`
    : null;
}

function describeLargestDeviation(tendencies) {
  const [largest] = tendencies
    .filter(({direction}) => direction !== 'centered')
    .sort(
      (left, right) => Math.abs(right.meanCents) - Math.abs(left.meanCents),
    );
  return largest
    ? `You tend to sing ${formatNoteName(largest.midi)} ${largest.direction}`
    : 'None of your usual notes leans flat or sharp';
}

/**
 * Returns the broadest true statement about the singer, or null if too few notes support one.
 * @param {import('./computeNoteTendencies').NoteTendency[]} allTendencies
 */
export function describeTendencies(allTendencies) {
  const tendencies = allTendencies.filter(({direction}) => direction !== null);
  if (tendencies.length < MIN_PITCH_COUNT) {
    return null;
  }
  const overallDirection = ['flat', 'sharp'].find(
    candidate =>
      tendencies.filter(({direction}) => direction === candidate).length >=
      MIN_OVERALL_SHARE * tendencies.length,
  );
  if (overallDirection) {
    return `You sing most notes ${overallDirection}`;
  }
  return (
    describeLeadingRun([...tendencies].reverse(), 'above') ??
    describeLeadingRun(tendencies, 'below') ??
    describeLargestDeviation(tendencies)
  );
}
