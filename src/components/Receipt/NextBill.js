import sumBy from 'lodash/sumBy';
import {StyleSheet} from 'react-native';
import Button from 'common/controls/Button';
import Box from 'common/primitives/Box';
import Text from 'common/primitives/Text';
import {balanceCents, isOpen} from 'domain/orders/status';
import {splitText} from 'localization/split';
import {useFormat, useParts} from 'store/hooks';
import {spacing} from 'theme';

/** Leads on to the next unpaid bill of a split, and says what is left. */
export default function NextBill({orderId, onPress}) {
  const format = useFormat();
  const parts = useParts(orderId);
  const open = parts.filter(isOpen);
  const due = format.money(sumBy(open, balanceCents));
  return (
    <Box style={styles.next}>
      <Button
        large
        variant="accent"
        title={splitText.nextBill}
        onPress={onPress}
      />
      <Text variant="small" tone="muted" align="center">
        {splitText.leftToPay(open.length, parts.length, due)}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({next: {gap: spacing.xs}});
