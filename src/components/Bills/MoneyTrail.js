import Row from 'common/Row';
import Text from 'common/Text';
import PaymentRow from 'components/Payment/PaymentRow';
import {balanceCents, isOpen} from 'domain/orders/status';
import {quantityText} from 'domain/totalRows';
import {billsText} from 'localization/bills';
import {useFormat} from 'store/hooks';
import Section from './Section';
import Stamped from './Stamped';
import {editText, stampText} from './wording';

const renderPayment = payment => <Payment key={payment.id} payment={payment} />;

/** All the money that came in for a bill or went back out, with each payment's history. */
export default function MoneyTrail({order}) {
  const format = useFormat();
  return (
    <>
      <Section
        title={billsText.payments}
        items={order.payments}
        renderItem={renderPayment}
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
        title={billsText.overpayments}
        hint={billsText.overpaymentsHint}
        items={order.overpayments}
        renderItem={renderPayment}
      />
      <Section
        title={billsText.refunds}
        items={order.refunds}
        renderItem={refund => (
          <Refund key={refund.id} refund={refund} lines={order.lines} />
        )}
      />
    </>
  );
}

function Payment({payment}) {
  const format = useFormat();
  return (
    <PaymentRow payment={payment}>
      <Text variant="small" tone="muted">
        {billsText.takenBy(stampText(payment.taken, format))}
      </Text>
      {payment.edits.map((edit, index) => (
        <Stamped key={index} text={editText(edit, format)} by={edit.by} />
      ))}
    </PaymentRow>
  );
}

function Refund({refund, lines}) {
  const {amount} = useFormat();
  const items = refund.lines.map(
    part =>
      `${quantityText(part)} ${lines.find(({id}) => id === part.lineId).name}`,
  );
  return (
    <Stamped
      text={billsText.refund(
        refund.methodName,
        amount(refund.amountCents),
        refund.reason,
      )}
      detail={items.join(', ')}
      by={refund.by}
    />
  );
}
