import sortBy from 'lodash/sortBy';
import {useSelector} from 'react-redux';
import ListRow from 'common/controls/ListRow';
import EmptyState from 'common/display/EmptyState';
import Sheet from 'common/overlays/Sheet';
import {balanceCents} from 'domain/orders/status';
import {attentionText} from 'localization/attention';
import {useFormat, useOrderTitle} from 'store/hooks';
import {selectOpenOrders} from 'store/records/selectors';

/** The bills with something due, those at the entry's own table first. */
export default function BillChooser({entry, onChoose, onClose}) {
  const format = useFormat();
  const titleOf = useOrderTitle();
  const bills = sortBy(
    useSelector(selectOpenOrders).filter(order => balanceCents(order) > 0),
    order => order.tableId !== entry.bill.tableId,
  );
  return (
    <Sheet title={attentionText.chooseBill} onClose={onClose}>
      {bills.map(bill => (
        <ListRow
          key={bill.id}
          title={titleOf(bill)}
          value={attentionText.due(format.money(balanceCents(bill)))}
          onPress={() => onChoose(bill.id)}
        />
      ))}
      {bills.length === 0 && <EmptyState message={attentionText.noOpenBills} />}
    </Sheet>
  );
}
