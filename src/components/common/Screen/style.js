import {SIZES} from '../../../constants/theme';

const column = {paddingHorizontal: SIZES.margin, gap: SIZES.gap};

export default ({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  glow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 250,
    pointerEvents: 'none',
  },
  header: {...column, paddingBottom: SIZES.gap},
  content: {...column, flex: 1},
  scrollContent: {...column, flexGrow: 1},
  footer: {...column, paddingTop: SIZES.gap},
});
