export const BYTES_PER_MB = 1_000_000;

export const MIN_SESSION_DURATION_MS = 3000;
export const MAX_SESSION_DURATION_MS = 30 * 60_000;
export const MIN_FREE_SPACE_BYTES = 50 * BYTES_PER_MB;

/** The tuner and the metronome write a PracticeLog from this duration. */
export const MIN_LOGGED_TOOL_DURATION_MS = 30_000;

export const FREE_LAYER_LIMIT = 3;

export const A4_RANGE_HZ = {min: 415, max: 466};
export const TOLERANCE_RANGE_CENTS = {min: 10, max: 50};
export const METER_OFFSET_RANGE_DB = {min: -40, max: 40};
export const LATENCY_RANGE_MS = {min: 0, max: 500};
export const SPEED_RANGE_PCT = {min: 50, max: 150};
export const TRANSPOSE_RANGE_SEMITONES = {min: -24, max: 24};
