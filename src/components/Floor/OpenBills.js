import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import ListRow from 'common/controls/ListRow';
import Text from 'common/primitives/Text';
import {minutesBetween} from 'domain/calendar';
import {nextToFire} from 'domain/orders/courses';
import {balanceCents} from 'domain/orders/status';
import {tableSummary} from 'domain/orders/tables';
import {commonText, dotted} from 'localization/common';
import {floorText} from 'localization/floor';
import {useFormat, useOrderTitle} from 'store/hooks';
import {selectCourses, selectSettings} from 'store/records/selectors';
import OrderStatusBadge from 'widgets/bill/OrderStatusBadge';
import {kitchenFacts} from 'widgets/tables/tileFacts';
import {useNow} from 'widgets/time/useNow';

export default function OpenBills({bills, onPress}) {
  const titleOf = useOrderTitle();
  const format = useFormat();
  const now = useNow();
  const settings = useSelector(selectSettings);
  const courses = useSelector(selectCourses);
  const drawBill = ({item: bill}) => {
    const name = titleOf(bill);
    const age = commonText.minutes(minutesBetween(bill.openedAt, now));
    const {unsent, held} = kitchenFacts(
      {...tableSummary([bill]), heldCourse: nextToFire(bill, courses)?.name},
      settings,
    );
    return (
      <ListRow
        title={bill.receiptNumber ?? name}
        subtitle={
          bill.closed ? floorText.balanceDue(name) : dotted(age, unsent, held)
        }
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
