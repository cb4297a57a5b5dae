import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useLayout} from 'common/hooks/useLayout';
import Box from 'common/primitives/Box';
import Icon from 'common/primitives/Icon';
import Text from 'common/primitives/Text';
import {isStillKept} from 'domain/conflicts/keptPayments';
import {wholeCents} from 'domain/payments/amounts';
import {refundedCents} from 'domain/payments/records';
import {attentionText} from 'localization/attention';
import {printingText} from 'localization/printing';
import {useFormat} from 'store/hooks';
import {selectIsFromHistory} from 'store/payment/selectors';
import {selectDevice} from 'store/session/selectors';
import {radii, spacing, tones} from 'theme';

function outcomeOf(order, changeCents) {
  const {status, totals} = order;
  if (status === 'voided') {
    return {
      label: printingText.voided,
      cents: totals.totalCents,
      icon: 'ban',
      tone: 'red',
    };
  }
  const refunded = refundedCents(order);
  if (refunded > 0) {
    return {
      label:
        refunded < totals.totalCents
          ? printingText.partRefunded
          : printingText.refunded,
      cents: refunded,
      icon: 'undo-2',
      tone: 'amber',
    };
  }
  return changeCents
    ? {label: printingText.changeDue, cents: changeCents, icon: 'hand-coins'}
    : {
        label: printingText.paid,
        cents: totals.totalCents,
        icon: 'circle-check',
      };
}

/** A cashier who was taking this bill's payment must not take another till's for their own. */
function outcomeElsewhere(order, deviceId) {
  const own = order.overpayments.find(
    payment => payment.taken.deviceId === deviceId && isStillKept(payment),
  );
  if (own) {
    const label = attentionText.paidTwice(own.methodName);
    return {
      label,
      cents: wholeCents(own),
      icon: 'triangle-alert',
      tone: 'red',
      isOwed: true,
    };
  }
  const isOthers =
    order.status === 'paid' &&
    order.closed?.deviceId !== deviceId &&
    order.payments.at(-1)?.taken.deviceId !== deviceId;
  return (
    isOthers && {
      label: attentionText.paidElsewhere,
      cents: order.totals.totalCents,
      icon: 'info',
      tone: 'blue',
    }
  );
}

/** The one figure that a waiter needs now: the change to give, or else how the bill stands. */
export default function Outcome({order, changeCents}) {
  const format = useFormat();
  const {isPhone} = useLayout();
  const {id: deviceId} = useSelector(selectDevice);
  const isPast = useSelector(state => selectIsFromHistory(state, order.id));
  const elsewhere = !isPast && outcomeElsewhere(order, deviceId);
  const {
    label,
    cents,
    icon,
    tone = 'green',
  } = elsewhere || outcomeOf(order, changeCents);
  return (
    <Box
      role="status"
      testID="outcome"
      style={[
        styles.outcome,
        isPhone ? styles.strip : styles.panel,
        {backgroundColor: tones[tone].tint},
      ]}>
      <Icon name={icon} size={isPhone ? 24 : 48} tone={tone} />
      <Text variant="name" tone={tone} align="center">
        {label}
      </Text>
      <Text variant={isPhone ? 'title' : 'figure'} tone={tone}>
        {format.money(cents)}
      </Text>
      {elsewhere.isOwed && changeCents ? (
        <Text tone={tone}>
          {attentionText.besidesChange(format.money(changeCents))}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  outcome: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
  strip: {flexDirection: 'row', flexWrap: 'wrap'},
  panel: {flex: 1},
});
