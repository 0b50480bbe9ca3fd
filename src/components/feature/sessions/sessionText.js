export const getSessionTitle = session => session.layerTitle ?? 'Free practice';

export function describeAccuracy({accuracyPct, scoredFrameCount}) {
  return scoredFrameCount > 0
    ? `Accuracy, ${Math.round(accuracyPct)}%`
    : 'No singing detected';
}
