import {useSelector} from 'react-redux';
import Badge from 'common/Badge';
import OrderStatusBadge from 'common/OrderStatusBadge';
import Row from 'common/Row';
import {billsText} from 'localization/bills';
import {commonText} from 'localization/common';
import {selectIsWaiting} from 'store/sync/selectors';

const SYNCED = {title: commonText.synced, icon: 'cloud'};
const PENDING = {title: billsText.pending, icon: 'cloud-upload', tone: 'amber'};

export default function BillBadges({order}) {
  const isWaiting = useSelector(state => selectIsWaiting(state, order.id));
  const isEdited = order.payments.some(({edits}) => edits.length > 0);
  return (
    <Row wrap>
      {isEdited && <Badge title={billsText.edited} tone="blue" />}
      {order.refunds.length > 0 && (
        <Badge title={billsText.refunded} tone="amber" />
      )}
      <OrderStatusBadge status={order.status} />
      <Badge {...(isWaiting ? PENDING : SYNCED)} />
    </Row>
  );
}
