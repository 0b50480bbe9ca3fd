/** Returns a 5 s ReadingResult that starts at `startDate` and averages 60 dB. */
export function createReadingResult(startDate) {
  const startedAt = startDate.toISOString();
  return {
    reading: {
      id: startedAt,
      startedAt,
      durationMs: 5000,
      minDb: 50,
      avgDb: 60,
      maxDb: 66,
      isClipped: false,
      isCalibrated: true,
    },
    curve: [52, 58, 64, 61, 56],
  };
}
