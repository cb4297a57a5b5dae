import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from 'theme';
import Icon from './Icon';
import Text from './Text';

/** Says why there is nothing here. Children are the buttons for what to do next. */
export default function EmptyState({icon, title, message, style, children}) {
  return (
    <View style={[styles.empty, style]}>
      {icon ? (
        <View style={styles.disc}>
          <Icon name={icon} size={28} tone="accent" />
        </View>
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
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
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
