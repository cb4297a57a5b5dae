import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from 'common/Button';
import {nextToFire, planSend} from 'domain/orders/courses';
import {unitCount} from 'domain/orders/lines';
import {balanceCents, isEditable} from 'domain/orders/status';
import {registerText} from 'localization/register';
import {useFlow, useFormat, useSetting} from 'store/hooks';
import {startPayment} from 'store/payment/sagas';
import {fireCourse, sendOrder} from 'store/register/sagas';
import {selectBillToPay, selectCurrentOrder} from 'store/register/selectors';
import {spacing} from 'theme';

/** Sends what is new. When only held courses are left, it fires the next of them. */
function SendButton({isCompact, style}) {
  const run = useFlow();
  const order = useSelector(selectCurrentOrder);
  const canSend = Boolean(order) && isEditable(order);
  const count = canSend ? unitCount(planSend(order).toSend) : 0;
  const held = canSend && count === 0 && nextToFire(order);
  const sendTitle = isCompact ? registerText.sendShort : registerText.send;
  return (
    <Button
      large
      variant="navy"
      icon={held && !isCompact ? 'flame' : undefined}
      title={held ? registerText.fire(held.courseName) : sendTitle(count)}
      disabled={!held && count === 0}
      onPress={() => run(held ? fireCourse : sendOrder, order.id)}
      style={style}
    />
  );
}

function PayButton({style}) {
  const run = useFlow();
  const format = useFormat();
  const bill = useSelector(selectBillToPay);
  const canPay = Boolean(bill) && bill.lines.length > 0;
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
