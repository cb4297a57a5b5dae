import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import EmptyState from 'common/display/EmptyState';
import Screen from 'common/layout/Screen';
import {commonText} from 'localization/common';
import {payingText} from 'localization/paying';
import {paymentText} from 'localization/payment';
import {useFlow} from 'store/hooks';
import {afterReceipt, showReceipt} from 'store/payment/sagas';
import {selectAreTendersHeld} from 'store/payment/selectors';

/** Stands in for a bill that another device paid, split, merged or voided while it was on screen. */
export default function ClosedBill({order = {status: 'dropped'}}) {
  const run = useFlow();
  const isLeadingOn = useSelector(selectAreTendersHeld);
  if (isLeadingOn) {
    return <Screen />;
  }
  return (
    <Screen>
      <EmptyState
        icon="info"
        title={paymentText.changedElsewhere}
        message={
          order.mergedInto
            ? paymentText.merged
            : payingText.notPayable[order.status]
        }>
        {order.receiptNumber ? (
          <Button
            title={paymentText.receipt}
            onPress={() => run(showReceipt, order.id)}
          />
        ) : null}
        <Button
          variant="accent"
          title={commonText.done}
          onPress={() => run(afterReceipt, order.id)}
        />
      </EmptyState>
    </Screen>
  );
}
