import {useSelector} from 'react-redux';
import Badge from 'common/display/Badge';
import Row from 'common/primitives/Row';
import {isStillKept} from 'domain/conflicts/keptPayments';
import {refundableCents} from 'domain/refunds/remaining';
import {billsText} from 'localization/bills';
import {selectIsWaiting} from 'store/sync/selectors';
import OrderStatusBadge from 'widgets/bill/OrderStatusBadge';

export default function BillBadges({order}) {
  const isWaiting = useSelector(state => selectIsWaiting(state, order.id));
  const isEdited = order.payments.some(({edits}) => edits.length > 0);
  const isAllRefunded = order.refunds.length > 0 && refundableCents(order) <= 0;
  const hasStatus =
    order.status === 'paid' ? !isAllRefunded : order.status !== 'dropped';
  return (
    <Row wrap>
      {isEdited && <Badge title={billsText.edited} tone="blue" />}
      {order.refunds.length > 0 && (
        <Badge
          title={isAllRefunded ? billsText.refunded : billsText.partRefunded}
          tone="amber"
        />
      )}
      {order.overpayments.some(isStillKept) && (
        <Badge title={billsText.overpaid} tone="amber" />
      )}
      {hasStatus && <OrderStatusBadge status={order.status} />}
      {isWaiting && (
        <Badge title={billsText.pending} icon="cloud-upload" tone="amber" />
      )}
    </Row>
  );
}
