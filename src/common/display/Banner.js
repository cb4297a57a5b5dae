import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import {radii, sizes, spacing, tones} from 'theme';

/** A message across the page. Children, such as a button, stand at its right. */
export default function Banner({
  message,
  tone = 'amber',
  icon,
  style,
  children,
}) {
  return (
    <Box
      role={tone === 'red' ? 'alert' : 'status'}
      style={[styles.banner, {backgroundColor: tones[tone].tint}, style]}>
      {icon ? <Icon name={icon} size={18} tone={tone} /> : null}
      <Text variant="label" tone={tone} style={styles.message}>
        {message}
      </Text>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.banner,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  message: {flexGrow: 1, flexShrink: 1},
});
