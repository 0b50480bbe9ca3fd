import {SIZES} from '../../constants/theme';

export const STEP_HEIGHT_RANGE = {min: 20, max: 40};

export default ({colors}) => ({
  card: {paddingTop: 8, paddingBottom: 12, gap: 2},
  header: {flexDirection: 'row', alignItems: 'center', gap: 8},
  summary: {flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center'},
  title: {flexDirection: 'row', alignItems: 'center', gap: 6},
  steps: {
    minHeight: STEP_HEIGHT_RANGE.max,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 4,
  },
  step: {flex: 1, alignItems: 'center', paddingTop: 3, borderRadius: 6},
  completed: {backgroundColor: colors.accentSurface},
  current: {backgroundColor: colors.button},
  upcoming: {backgroundColor: colors.raised},
});
