import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {
  discrepancyEntryId,
  isOutstanding,
} from 'domain/conflicts/discrepancies';
import {isStillKept, paymentEntryId} from 'domain/conflicts/keptPayments';
import {discrepanciesOf} from 'domain/payments/amounts';
import {attentionText, discrepancyText} from 'localization/attention';
import {billsText} from 'localization/bills';
import {useFormat, useRecord} from 'store/hooks';
import {
  DiscrepancyActions,
  KeptPaymentActions,
} from 'widgets/payments/MoneyActions';
import PaymentHistory from './PaymentHistory';
import Section from './Section';
import Stamped from './Stamped';

/** Money that another device's change kept off this bill. It can be resolved here on any later day. */
export default function MoneyBesideBill({order}) {
  const isHeld = Boolean(useRecord('order', order.id));
  const actionsFor = id => ({
    entry: {id, orderId: order.id, bill: order},
    disabled: !isHeld,
  });
  return (
    <>
      {order.otherReceiptNumbers ? (
        <Text variant="small" tone="muted">
          {billsText.alsoPrintedAs(order.otherReceiptNumbers)}
        </Text>
      ) : null}
      <Section
        title={billsText.overpayments}
        hint={billsText.overpaymentsHint}
        items={order.overpayments}
        renderItem={payment => (
          <PaymentHistory key={payment.id} payment={payment}>
            {isStillKept(payment) && (
              <Row wrap>
                <KeptPaymentActions {...actionsFor(paymentEntryId(payment))} />
              </Row>
            )}
          </PaymentHistory>
        )}
      />
      <Section
        title={billsText.discrepancies}
        hint={billsText.discrepanciesHint}
        items={discrepanciesOf(order)}
        renderItem={each => (
          <Discrepancy key={each.id} discrepancy={each}>
            <DiscrepancyActions {...actionsFor(discrepancyEntryId(each))} />
          </Discrepancy>
        )}
      />
    </>
  );
}

function Discrepancy({discrepancy, children}) {
  const {changeType, amounts, by, recovered, withdrawn} = discrepancy;
  return (
    <>
      <Stamped
        text={discrepancyText.amounts(amounts, useFormat())}
        detail={discrepancyText.cause(changeType)}
        by={by}
      />
      {recovered && <Stamped text={attentionText.recovered} by={recovered} />}
      {withdrawn && <Stamped text={attentionText.withdrawn} by={withdrawn} />}
      {isOutstanding(discrepancy) && <Row wrap>{children}</Row>}
    </>
  );
}
