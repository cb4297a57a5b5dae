import sumBy from 'lodash/sumBy';
import {useSelector} from 'react-redux';
import ListRow from 'common/controls/ListRow';
import {billsText} from 'localization/bills';
import {orderStatusText} from 'localization/common';
import {useFormat, useParts} from 'store/hooks';
import {selectSplitRoot} from 'store/split/selectors';
import OrderStatusBadge from 'widgets/bill/OrderStatusBadge';
import Section from './Section';

export default function SplitParts({order, onSelect}) {
  const {amount} = useFormat();
  const parts = useParts(order.id);
  const whole = useSelector(state => selectSplitRoot(state, order.id) ?? order);
  const voided = parts.filter(({status}) => status === 'voided');
  const voidedCents =
    whole.status === 'voided' ? 0 : sumBy(voided, 'totals.totalCents');
  return (
    <Section
      title={billsText.splitFrom(
        amount(whole.totals.totalCents - voidedCents),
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
