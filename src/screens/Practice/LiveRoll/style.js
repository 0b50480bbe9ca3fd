import {SIZES} from '../../../constants/theme';

export const WAVEFORM_HEIGHT = 32;

const createDisc = size => ({
  position: 'absolute',
  left: -size / 2,
  top: -size / 2,
  width: size,
  height: size,
  borderRadius: size / 2,
});

export default ({colors}) => ({
  card: {flex: 1},
  roll: {flex: 1},
  waveformStrip: {
    paddingVertical: 4,
    paddingHorizontal: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  waveform: {height: WAVEFORM_HEIGHT},
  notices: {position: 'absolute', top: 8, left: 8, right: 8, gap: 8},

  marker: {position: 'absolute'},
  markerHalo: {...createDisc(24), opacity: 0.25},
  markerDot: createDisc(11),
  inTune: {backgroundColor: colors.inTune},
  offPitch: {backgroundColor: colors.offPitch},

  pointer: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 5,
    paddingHorizontal: 10,
    borderRadius: SIZES.pillRadius,
    borderWidth: 1,
    borderColor: colors.offPitch,
    backgroundColor: colors.surface,
  },
  above: {top: 8},
  below: {bottom: 8},

  countdown: {
    position: 'absolute',
    top: 10,
    left: 44,
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingTop: 4,
    paddingBottom: 8,
    borderRadius: SIZES.radius,
    backgroundColor: colors.accentSurface,
  },
});
