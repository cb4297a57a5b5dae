import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import {dishName} from 'domain/menu/naming';
import {modifierNames, quantityText} from 'domain/orders/lineText';
import {useFormat} from 'store/hooks';
import {colors, spacing} from 'theme';

/** A line that is read, not edited. A voided one has no `cents`; `remarks` go under its name. */
export default function BillLine({line, cents, remarks = []}) {
  const format = useFormat();
  const options = modifierNames(line).join(' · ');
  return (
    <Box testID="bill-line" style={styles.line}>
      <Text variant="strong" style={styles.quantity}>
        {quantityText(line)}
      </Text>
      <Box style={styles.words}>
        <Text variant="label" style={line.voided && styles.struck}>
          {dishName(line)}
        </Text>
        {[options, line.note, ...remarks].filter(Boolean).map((text, index) => (
          <Text key={index} variant="small" tone="muted">
            {text}
          </Text>
        ))}
      </Box>
      {cents !== undefined && (
        <Text variant="strong">{format.amount(cents)}</Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  quantity: {minWidth: spacing.xl},
  words: {flex: 1, minWidth: 0},
  struck: {textDecorationLine: 'line-through'},
});
