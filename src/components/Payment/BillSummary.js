import {memo, useRef} from 'react';
import {FlatList, ScrollView, StyleSheet} from 'react-native';
import IconButton from 'common/controls/IconButton';
import Box from 'common/primitives/Box';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {lineDiscountText} from 'domain/orders/lineText';
import {balanceCents, paidCents} from 'domain/orders/status';
import {standingPayments} from 'domain/payments/records';
import {billRows} from 'domain/splits/shares';
import {billedLines} from 'domain/totals';
import {paymentEditText, paymentText} from 'localization/payment';
import {useFormat} from 'store/hooks';
import {colors, radii, spacing} from 'theme';
import BillLine from 'widgets/bill/BillLine';
import ShareRow from 'widgets/bill/ShareRow';
import Totals from 'widgets/bill/Totals';
import PaymentRow from 'widgets/payments/PaymentRow';

/** What is being paid for, and what has been paid so far. */
function BillSummary({order, onEdit}) {
  const format = useFormat();
  return (
    <>
      <FlatList
        tabIndex={0}
        data={billRows(order, billedLines(order))}
        renderItem={({item: {line, label, cents}}) =>
          line ? (
            <BillLine
              line={line}
              cents={cents}
              remarks={[
                line.discount && lineDiscountText(line.discount, format),
              ]}
            />
          ) : (
            <ShareRow label={label} cents={cents} />
          )
        }
      />
      <Totals order={order} />
      {standingPayments(order).length > 0 && (
        <Payments order={order} onEdit={onEdit} />
      )}
    </>
  );
}

function Payments({order, onEdit}) {
  const {amount} = useFormat();
  const list = useRef(null);
  return (
    <Box style={[styles.payments, styles.yielding]}>
      <Text role="heading" aria-level={3} variant="strong">
        {paymentText.payments}
      </Text>
      <ScrollView
        ref={list}
        onContentSizeChange={() => list.current?.scrollToEnd({animated: false})}
        style={styles.list}
        contentContainerStyle={styles.payments}>
        {standingPayments(order).map(payment => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            action={
              <IconButton
                icon="pencil"
                variant="plain"
                label={paymentEditText.edit(
                  payment.methodName,
                  amount(payment.amountCents),
                )}
                onPress={onEdit}
              />
            }
          />
        ))}
      </ScrollView>
      <Progress order={order} />
    </Box>
  );
}

function Progress({order}) {
  const {amount} = useFormat();
  const paid = paidCents(order);
  const left = balanceCents(order);
  return (
    <>
      <Box aria-hidden style={styles.track}>
        <Box style={[styles.filled, {flexGrow: paid}]} />
        <Box style={{flexGrow: left}} />
      </Box>
      <Row spread>
        <Text variant="small" tone="muted">
          {paymentText.paid(amount(paid))}
        </Text>
        <Text variant="strong" tone="accent">
          {paymentText.toGo(amount(left))}
        </Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  payments: {gap: spacing.sm},
  yielding: {flexShrink: 1},
  list: {flexGrow: 0, maxHeight: 190},
  track: {
    flexDirection: 'row',
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.hairline,
  },
  filled: {backgroundColor: colors.green},
});

export default memo(BillSummary);
