import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import {spacing} from 'theme';

/** Puts a label above a control, and its error or hint below. */
export default function Labelled({
  label,
  hideLabel,
  error,
  hint,
  style,
  children,
}) {
  return (
    <Box style={[styles.group, style]}>
      {label && !hideLabel ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({group: {gap: spacing.xs}});
