import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {totalRows} from 'domain/orders/totalRows';
import {totalsText} from 'localization/totals';
import {useFormat} from 'store/hooks';

/** A bill's subtotal, discount, service, taxes and rounding, over its total. */
export default function Totals({order, hideTotal}) {
  const format = useFormat();
  return (
    <Box testID="totals" style={styles.totals}>
      {totalRows(order, format).map(row => (
        <Row key={row.key} spread>
          <Text variant="small" tone="muted" style={styles.label}>
            {row.label}
          </Text>
          <Text variant="small" tone="muted">
            {format.amount(row.amountCents)}
          </Text>
        </Row>
      ))}
      {hideTotal ? null : (
        <Row spread>
          <Text variant="heading">{totalsText.total}</Text>
          <Text testID="total" variant="heading">
            {format.money(order.totals.totalCents)}
          </Text>
        </Row>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({totals: {gap: 2}, label: {flex: 1}});
