import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Row from 'common/primitives/Row';
import {balanceCents, isEditable, isOpen} from 'domain/orders/status';
import {isPastCorrecting} from 'domain/payments/records';
import {offersRefund} from 'domain/refunds';
import {billsText} from 'localization/bills';
import {openReceipt, takeBalance} from 'store/history/sagas';
import {useFlow, useFormat} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';
import {showOrder} from 'store/register/sagas';
import {voidBill} from 'store/register/voidSagas';
import {useToday} from 'widgets/time/useToday';

function useActions(order, openSheet) {
  const run = useFlow();
  const format = useFormat();
  const settings = useSelector(selectSettings);
  const isTooOld = isPastCorrecting(
    order,
    settings['pay.editDays'],
    useToday(),
  );
  const isCorrectable = order.status !== 'voided' && !isTooOld;
  return [
    isOpen(order) && {
      title: billsText.takeBalance(format.money(balanceCents(order))),
      variant: 'accent',
      onPress: () => run(takeBalance, order.id),
    },
    isEditable(order) && {
      title: billsText.openOrder,
      icon: 'utensils',
      onPress: () => run(showOrder, order.id),
    },
    !isOpen(order) && {
      title: billsText.receipt,
      icon: 'receipt-text',
      variant: 'navy',
      onPress: () => run(openReceipt, order.id),
    },
    isCorrectable &&
      order.payments.length > 0 && {
        title: billsText.editPayments,
        icon: 'pencil',
        onPress: () => openSheet('edit'),
      },
    offersRefund(order, settings) && {
      title: billsText.refundAction,
      icon: 'undo-2',
      onPress: () => openSheet('refund'),
    },
    isCorrectable && {
      title: billsText.voidBill,
      icon: 'ban',
      variant: 'danger',
      onPress: () => run(voidBill, order.id),
    },
  ].filter(Boolean);
}

export default function BillActions({order, disabled, onCorrect}) {
  return (
    <Row wrap>
      {useActions(order, onCorrect).map(action => (
        <Button
          key={action.title}
          {...action}
          disabled={disabled}
          style={styles.action}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({action: {flexGrow: 1, flexBasis: '45%'}});
