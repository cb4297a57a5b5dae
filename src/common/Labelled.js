import {StyleSheet, View} from 'react-native';
import {spacing} from 'theme';
import Text from './Text';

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
    <View style={[styles.group, style]}>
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
    </View>
  );
}

const styles = StyleSheet.create({group: {gap: spacing.xs}});
