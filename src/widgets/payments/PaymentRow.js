import {StyleSheet} from 'react-native';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {isCancelled} from 'domain/payments/records';
import {paymentText} from 'localization/payment';
import {useFormat} from 'store/hooks';
import {colors, radii, sizes, spacing} from 'theme';
import {methodIcon} from './methodIcon';

function particulars(payment, {amount}) {
  const {tipCents, tenderedCents, changeCents, reference, returned} = payment;
  return [
    tipCents > 0 && paymentText.tip(amount(tipCents)),
    changeCents > 0 &&
      paymentText.given(amount(tenderedCents), amount(changeCents)),
    reference && paymentText.slip(reference),
    isCancelled(payment)
      ? paymentText.cancelled
      : returned && paymentText.returned,
  ].filter(Boolean);
}

/** One payment. `action` is a control at its right, and children go under it. */
export default function PaymentRow({payment, action, children}) {
  const format = useFormat();
  return (
    <Box testID="payment" style={styles.payment}>
      <Row style={[styles.head, !action && styles.padded]}>
        <Icon name={methodIcon(payment)} />
        <Text style={styles.words}>
          {payment.methodName}
          <Text variant="small" tone="muted">
            {['', ...particulars(payment, format)].join(' · ')}
          </Text>
        </Text>
        <Text variant="strong">{format.amount(payment.amountCents)}</Text>
        {action}
      </Row>
      {children && <Box style={styles.under}>{children}</Box>}
    </Box>
  );
}

const styles = StyleSheet.create({
  payment: {borderRadius: radii.md, backgroundColor: colors.background},
  head: {minHeight: sizes.touch, paddingLeft: spacing.md},
  padded: {paddingRight: spacing.md},
  words: {flex: 1, minWidth: 0, paddingVertical: spacing.xs},
  under: {gap: spacing.sm, padding: spacing.md, paddingTop: 0},
});
