import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from 'theme';
import Text from './Text';

export default function Card({title, style, children, ...props}) {
  return (
    <View {...props} style={[styles.card, style]}>
      {title ? (
        <Text role="heading" aria-level={2} variant="strong" tone="accent">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
