import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import EmptyState from 'common/display/EmptyState';
import {paymentText} from 'localization/payment';
import {useFlow} from 'store/hooks';
import {closeBill} from 'store/payment/sagas';
import {selectAreTendersHeld} from 'store/payment/selectors';

export default function NothingDue({order}) {
  const run = useFlow();
  const isHeld = useSelector(selectAreTendersHeld);
  return (
    <EmptyState
      icon="circle-check"
      title={paymentText.nothingDue}
      message={paymentText.nothingDueHint}>
      <Button
        large
        variant="accent"
        title={paymentText.closeBill}
        disabled={isHeld}
        onPress={() => run(closeBill, order.id)}
      />
    </EmptyState>
  );
}
