import {StyleSheet} from 'react-native';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import Touchable from 'common/primitives/Touchable';
import {paidCents} from 'domain/orders/status';
import {standingPayments} from 'domain/payments/records';
import {paymentText} from 'localization/payment';
import {useFormat} from 'store/hooks';
import {colors, radii, sizes, spacing} from 'theme';

/** On a phone, the one line that stands for the list of payments, the latest first. */
export default function PaidSoFar({order, onPress}) {
  const {amount} = useFormat();
  const tenders = standingPayments(order)
    .map(payment => `${payment.methodName} ${amount(payment.amountCents)}`)
    .reverse();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Text variant="strong" tone="green">
        {paymentText.paid(amount(paidCents(order)))}
      </Text>
      <Text variant="small" numberOfLines={1} style={styles.tenders}>
        {tenders.join(' · ')}
      </Text>
      <Icon name="chevron-right" tone="green" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    gap: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.greenTint,
  },
  tenders: {flex: 1},
});
