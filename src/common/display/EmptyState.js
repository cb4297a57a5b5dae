import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import {colors, radii, spacing} from 'theme';

/** Says why there is nothing here. Children are the buttons for what to do next. */
export default function EmptyState({icon, title, message, style, children}) {
  return (
    <Box style={[styles.empty, style]}>
      {icon ? (
        <Box style={styles.disc}>
          <Icon name={icon} size={28} tone="accent" />
        </Box>
      ) : null}
      {title ? (
        <Text variant="price" align="center">
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <Box style={styles.actions}>{children}</Box> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  disc: {
    padding: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  message: {maxWidth: 400},
  actions: {gap: spacing.sm, marginTop: spacing.sm},
});
