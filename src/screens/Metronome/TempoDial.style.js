import {SIZES} from '../../constants/theme';

const fill = {position: 'absolute', width: '100%', height: '100%'};

export default ({colors}) => ({
  control: {flexGrow: 1, minHeight: 196},
  // Absolute, so that the dial's size does not feed back into the measured height.
  row: {
    ...fill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  dial: {alignItems: 'center', justifyContent: 'center'},
  fill,
  knobArm: {...fill, alignItems: 'center'},
  knob: {
    width: '13%',
    height: '13%',
    borderRadius: SIZES.pillRadius,
    borderWidth: 4,
    borderColor: colors.button,
    backgroundColor: colors.coverNote,
  },
  // It lies over the gesture's view, so a drag that starts on it scrolls the screen. On Android
  // only a view with a background intercepts gestures.
  readout: {
    alignItems: 'center',
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.surface,
  },
});
