export const GAUGE_WIDTH = 140;

export default ({colors}) => ({
  readout: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 6,
  },
  note: {flex: 1, flexDirection: 'row', alignItems: 'baseline'},
  noteName: {fontSize: 42, lineHeight: 50},
  gauge: {
    width: GAUGE_WIDTH,
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tick: {width: 2, height: 10, borderRadius: 1, backgroundColor: colors.track},
  innerTick: {height: 12, backgroundColor: colors.mutedText},
  centerTick: {height: 20},
  needle: {
    position: 'absolute',
    left: GAUGE_WIDTH / 2 - 2.5,
    width: 5,
    height: 30,
    borderRadius: 3,
    backgroundColor: colors.offPitch,
  },
  inTuneNeedle: {backgroundColor: colors.inTune},
  deviation: {flex: 1, alignItems: 'flex-end'},
  cents: {fontSize: 22, lineHeight: 26},
});
