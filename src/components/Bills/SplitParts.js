import {shallowEqual, useSelector} from 'react-redux';
import ListRow from 'common/ListRow';
import OrderStatusBadge from 'common/OrderStatusBadge';
import {rootOf} from 'domain/splits/family';
import {billsText} from 'localization/bills';
import {orderStatusText} from 'localization/common';
import {useFormat} from 'store/hooks';
import {selectOrder} from 'store/records/selectors';
import {selectParts} from 'store/split/selectors';
import Section from './Section';

export default function SplitParts({order, onSelect}) {
  const {amount} = useFormat();
  const parts = useSelector(
    state => selectParts(state, order.id),
    shallowEqual,
  );
  const whole = useSelector(state =>
    rootOf(order, id => selectOrder(state, id)),
  );
  return (
    <Section
      title={billsText.splitFrom(
        amount(whole.totals.totalCents),
        orderStatusText[whole.status],
      )}
      items={parts}
      renderItem={part => (
        <ListRow
          key={part.id}
          title={billsText.part(part.part)}
          subtitle={part.receiptNumber}
          value={amount(part.totals.totalCents)}
          selected={part.id === order.id}
          onPress={() => onSelect(part.id)}>
          <OrderStatusBadge status={part.status} />
        </ListRow>
      )}
    />
  );
}
