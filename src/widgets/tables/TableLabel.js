import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import {spacing} from 'theme';

const NAME_AND_NUMBER = /^(.{6,}) (\S{1,4})$/;

/** Tables of one area differ in the number or letter at the end, so the name gives way first. */
export default function TableLabel({label, variant, lines, style}) {
  const [, name, number] = (lines === 1 && NAME_AND_NUMBER.exec(label)) || [];
  if (!number) {
    return (
      <Text variant={variant} numberOfLines={lines} style={style}>
        {label}
      </Text>
    );
  }
  return (
    <Box style={[styles.row, style]}>
      <Text variant={variant} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant={variant}>{number}</Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  name: {flexShrink: 1},
});
