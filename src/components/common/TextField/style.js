import {FONTS, SIZES} from '../../../constants/theme';

export default ({colors}) => ({
  field: {gap: 6},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: {borderColor: colors.accent},
  invalidBox: {borderColor: colors.offPitch},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: FONTS.regular,
    fontSize: 15,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
