import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useLayout} from 'common/hooks/useLayout';
import Box from 'common/primitives/Box';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {billTime} from 'domain/history';
import {balanceCents, hasPayments, isOpen} from 'domain/orders/status';
import {standingPayments} from 'domain/payments/records';
import {billsText} from 'localization/bills';
import {dotted} from 'localization/common';
import {useFormat, useOrderTitle} from 'store/hooks';
import {colors, radii, spacing} from 'theme';
import BillBadges from './BillBadges';

const ONE_LINE_FROM_WIDTH = 1200;

function BillRow({order, isSelected, onSelect}) {
  const isWide = useLayout().width >= ONE_LINE_FROM_WIDTH;
  const format = useFormat();
  const titleOf = useOrderTitle();
  const methods = uniq(standingPayments(order).map(each => each.methodName));
  const when = format.dateTime(billTime(order));
  return (
    <Touchable
      testID="bill-row"
      selected={isSelected}
      onPress={() => onSelect(order.id)}
      style={[styles.row, isSelected && styles.selected]}>
      <Row>
        <Box style={styles.words}>
          <Text variant="label" numberOfLines={1}>
            {dotted(order.receiptNumber, titleOf(order))}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {dotted(when, methods.join(' + '))}
          </Text>
        </Box>
        {isWide && <BillBadges order={order} />}
        <Box style={isWide && styles.sums}>
          <Text variant="price" align="right">
            {format.amount(order.totals.totalCents)}
          </Text>
          {isOpen(order) && hasPayments(order) && (
            <Text variant="small" tone="accent" align="right">
              {billsText.due(format.amount(balanceCents(order)))}
            </Text>
          )}
        </Box>
      </Row>
      {!isWide && <BillBadges order={order} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent},
  words: {flex: 1, minWidth: 0},
  sums: {minWidth: 88},
});

// Compared by value, as equal copies of a bill come from memory, the disk and the server.
export default memo(BillRow, isEqual);
