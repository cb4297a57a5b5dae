import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import {balanceCents} from 'domain/orders/status';
import {registerText} from 'localization/register';
import {useFlow, useFormat, useSetting} from 'store/hooks';
import {startPayment} from 'store/payment/sagas';
import {sendOrder} from 'store/register/sagas';
import {
  selectBillToPay,
  selectCurrentOrderId,
  selectSendCount,
} from 'store/register/selectors';
import {spacing} from 'theme';

function SendButton({isCompact, style}) {
  const run = useFlow();
  const orderId = useSelector(selectCurrentOrderId);
  const count = useSelector(selectSendCount);
  return (
    <Button
      large
      variant="navy"
      title={
        isCompact ? registerText.sendShort(count) : registerText.send(count)
      }
      disabled={count === 0}
      onPress={() => run(sendOrder, orderId)}
      style={style}
    />
  );
}

function PayButton({style}) {
  const run = useFlow();
  const format = useFormat();
  const bill = useSelector(selectBillToPay);
  const canPay = Boolean(bill) && (bill.lines.length > 0 || Boolean(bill.part));
  return (
    <Button
      large
      variant="accent"
      title={
        canPay
          ? registerText.payAmount(format.money(balanceCents(bill)), bill.part)
          : registerText.pay
      }
      disabled={!canPay}
      onPress={() => run(startPayment, bill.id)}
      style={style}
    />
  );
}

export default function SendAndPay({isCompact}) {
  const style = isCompact ? styles.compact : styles.half;
  return (
    <>
      {useSetting('kitchen.enabled') && (
        <SendButton isCompact={isCompact} style={style} />
      )}
      <PayButton style={style} />
    </>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1, paddingHorizontal: spacing.sm},
  compact: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm},
});
