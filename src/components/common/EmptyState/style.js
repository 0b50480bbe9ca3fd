export default ({shadows}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: 16,
  },
  badge: {boxShadow: shadows.halo},
  text: {maxWidth: 320, gap: 8},
  actions: {width: '100%', maxWidth: 260, gap: 4},
});
