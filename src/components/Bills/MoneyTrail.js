import IconButton from 'common/controls/IconButton';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {itemText} from 'domain/orders/lineText';
import {balanceCents, isOpen} from 'domain/orders/status';
import {hasOwnSlip} from 'domain/printing/refundSlips';
import {billsText} from 'localization/bills';
import {useFlow, useFormat, useRecord} from 'store/hooks';
import {printReceipt} from 'store/printing/sagas';
import PaymentHistory from './PaymentHistory';
import Section from './Section';
import Stamped from './Stamped';

// After a refund, a void hands back less than the payments. The void's own line says how much.
const paymentsOf = ({payments, refunds}) =>
  refunds.length > 0
    ? payments.map(payment => ({...payment, returned: null}))
    : payments;

/** All the money that came in for a bill or went back out, with each payment's history. */
export default function MoneyTrail({order}) {
  const format = useFormat();
  return (
    <>
      <Section
        title={billsText.payments}
        items={paymentsOf(order)}
        renderItem={payment => (
          <PaymentHistory key={payment.id} payment={payment} />
        )}
      />
      {isOpen(order) && (
        <Row spread>
          <Text variant="price" tone="accent">
            {billsText.balanceDue}
          </Text>
          <Text variant="price" tone="accent">
            {format.money(balanceCents(order))}
          </Text>
        </Row>
      )}
      <Section
        title={billsText.refunds}
        items={order.refunds}
        renderItem={refund => (
          <Refund key={refund.id} refund={refund} order={order} />
        )}
      />
    </>
  );
}

function Refund({refund, order}) {
  const run = useFlow();
  const amount = useFormat().amount(refund.amountCents);
  const isHeld = Boolean(useRecord('order', order.id));
  const items = refund.lines.map(part =>
    itemText({...order.lines.find(({id}) => id === part.lineId), ...part}),
  );
  return (
    <Row spread>
      <Stamped
        text={billsText.refund(refund.methodName, amount, refund.reason)}
        detail={items.join(', ')}
        by={refund.by}
      />
      {hasOwnSlip(order, refund) && (
        <IconButton
          icon="printer"
          label={billsText.printRefund(amount)}
          disabled={!isHeld}
          onPress={() => run(printReceipt, order.id, refund.id)}
        />
      )}
    </Row>
  );
}
