import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {colors, radii, sizes, spacing} from 'theme';

/** A switch whose whole row, label included, can be tapped. */
export default function Toggle({
  label,
  hideLabel,
  hint,
  value,
  onChange,
  disabled,
  style,
}) {
  return (
    <Touchable
      role="switch"
      aria-checked={Boolean(value)}
      label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}>
      {hideLabel ? null : (
        <Box style={styles.words}>
          <Text variant="label">{label}</Text>
          {hint ? (
            <Text variant="small" tone="muted">
              {hint}
            </Text>
          ) : null}
        </Box>
      )}
      <Box style={[styles.track, value && styles.trackOn]}>
        <Box style={styles.thumb} />
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  words: {flex: 1},
  track: {
    width: 52,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.accentFill},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
