import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

/** The box that text fields, pickers and date fields share. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: colors.hairline,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  value: {flex: 1, minWidth: 0},
  focused: {borderColor: colors.navy},
  invalid: {borderColor: colors.red},
  disabled: {backgroundColor: colors.background},
});
