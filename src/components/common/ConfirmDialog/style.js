export default ({colors}) => ({
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '90%',
    alignSelf: 'center',
    gap: 10,
    padding: 20,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: {gap: 8, paddingTop: 4, paddingBottom: 10},
});
