import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import {colors, radii, spacing} from 'theme';

export default function Card({title, style, children, ...props}) {
  return (
    <Box {...props} style={[styles.card, style]}>
      {title ? (
        <Text role="heading" aria-level={2} variant="strong" tone="accent">
          {title}
        </Text>
      ) : null}
      {children}
    </Box>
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
