import {StyleSheet} from 'react-native';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {useFormat} from 'store/hooks';
import {colors, radii, spacing} from 'theme';

/** What one bill of a split pays of the items above. */
export default function ShareRow({label, cents}) {
  return (
    <Row spread testID="share" style={styles.row}>
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      <Text variant="strong">{useFormat().amount(cents)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    marginVertical: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  label: {flex: 1},
});
