/**
 * @typedef {object} TrackerMode
 * @property {number} windowSampleCount Integration length plus the longest lag.
 * @property {number} integrationHopCount
 * @property {{lowCutoffHz: number, highCutoffHz: number}} passband
 * @property {number} minHz
 * @property {number} maxHz
 * @property {number} minRefinementLag
 * @property {boolean} isStringInput Adds the checks for weak fundamentals and decaying notes.
 * @property {number} typicalLag Sets the frame timestamp: the centre of the compared samples.
 */

/** @type {{voice: TrackerMode, tuner: TrackerMode}} */
export const TRACKER_MODES = {
  voice: {
    windowSampleCount: 2048,
    integrationHopCount: 3,
    passband: {lowCutoffHz: 70, highCutoffHz: 1500},
    minHz: 61,
    maxHz: 2250,
    minRefinementLag: 150,
    isStringInput: false,
    typicalLag: 221,
  },
  tuner: {
    windowSampleCount: 4096,
    integrationHopCount: 5,
    passband: {lowCutoffHz: 25, highCutoffHz: 1500},
    minHz: 28,
    maxHz: 2150,
    minRefinementLag: 1000,
    isStringInput: true,
    typicalLag: 1101,
  },
};
