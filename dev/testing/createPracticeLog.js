let nextId = 0;

/** Returns the PracticeLog of a one-minute melody session on `date`, with `fields` replaced. */
export function createPracticeLog(date, fields = {}) {
  nextId += 1;
  return {
    id: `log-${nextId}`,
    kind: 'pitch',
    date,
    minutes: 1,
    bpmMax: null,
    accuracyPct: 80,
    isFreeMode: false,
    scoredFrameCount: 1000,
    noteDeviations: [],
    ...fields,
  };
}
