import {FlatList} from 'react-native';
import ListRow from 'common/controls/ListRow';
import Text from 'common/primitives/Text';
import {minutesBetween} from 'domain/calendar';
import {balanceCents} from 'domain/orders/status';
import {commonText} from 'localization/common';
import {floorText} from 'localization/floor';
import {useFormat, useOrderTitle} from 'store/hooks';
import OrderStatusBadge from 'widgets/bill/OrderStatusBadge';
import {useNow} from 'widgets/time/useNow';

export default function OpenBills({bills, onPress}) {
  const titleOf = useOrderTitle();
  const format = useFormat();
  const now = useNow();
  const drawBill = ({item: bill}) => {
    const name = titleOf(bill);
    const age = commonText.minutes(minutesBetween(bill.openedAt, now));
    return (
      <ListRow
        title={bill.receiptNumber ?? name}
        subtitle={bill.closed ? floorText.balanceDue(name) : age}
        value={format.amount(balanceCents(bill))}
        onPress={() => onPress(bill)}>
        <OrderStatusBadge status={bill.status} />
      </ListRow>
    );
  };
  return (
    <FlatList
      data={bills}
      renderItem={drawBill}
      windowSize={3}
      ListEmptyComponent={
        <Text variant="small" tone="muted">
          {floorText.noneWithoutTable}
        </Text>
      }
    />
  );
}
