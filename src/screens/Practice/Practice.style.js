import {SIZES} from '../../constants/theme';

export default ({colors}) => ({
  content: {gap: 0},

  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: -4,
  },
  picker: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 5,
    paddingRight: 12,
    borderRadius: SIZES.pillRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pickerText: {flex: 1},
  pickerList: {paddingBottom: 48},
  pickerSection: {marginTop: 16, marginBottom: 8},

  actionRow: {flexDirection: 'row', gap: 6},
  action: {flexGrow: 1, flexShrink: 1},

  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingTop: 4,
    paddingBottom: 8,
  },
  freeTransport: {gap: 6, paddingTop: 14, paddingBottom: 14},
  transportLeft: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  transportRight: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8},
  transportCaption: {flexShrink: 1},
  guideCaption: {flexShrink: 1, textAlign: 'right'},
  freeSide: {flex: 1, alignItems: 'center'},

  sheetValue: {alignItems: 'center', gap: 2},
  sheetChoices: {flexDirection: 'row', gap: 6},
});
