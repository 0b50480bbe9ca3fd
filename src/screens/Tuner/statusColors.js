/** The theme colour of each TunerReading status. */
export const STATUS_COLORS = {
  flat: 'accent',
  sharp: 'accent',
  settling: 'accent',
  inTune: 'inTune',
  stale: 'mutedText',
};
