import {memo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from 'common/Chip';
import IconButton from 'common/IconButton';
import Row from 'common/Row';
import Text from 'common/Text';
import {orderTitle} from 'domain/orderTitle';
import {registerText} from 'localization/register';
import {useFlow, useFormat, useRecord} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';
import {goHome, showOrder, startTakeaway} from 'store/register/sagas';
import {
  selectCurrentOrderId,
  selectOffersTakeaway,
  selectOpenOrderIds,
} from 'store/register/selectors';
import {spacing} from 'theme';
import {useKeptInView} from './useKeptInView';

const OrderChip = memo(({orderId}) => {
  const run = useFlow();
  const format = useFormat();
  const order = useRecord('order', orderId);
  const settings = useSelector(selectSettings);
  const isCurrent = useSelector(
    state => selectCurrentOrderId(state) === orderId,
  );
  if (!order) {
    return null;
  }
  const name = orderTitle(order, settings);
  const total = format.amount(order.totals.totalCents);
  const tone = isCurrent ? 'accent' : 'default';
  return (
    <Chip
      soft
      selected={isCurrent}
      label={registerText.switchTo(name, total)}
      onPress={() => run(showOrder, orderId)}
      style={styles.chip}>
      <Text variant="strong" tone={tone} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text tone={tone}>{total}</Text>
    </Chip>
  );
});

const renderChip = ({item}) => <OrderChip orderId={item} />;

/** Every open order, one tap away. */
export default function OrderStrip({onlyWithOthers}) {
  const run = useFlow();
  const orderIds = useSelector(selectOpenOrderIds);
  const currentId = useSelector(selectCurrentOrderId);
  const offersTakeaway = useSelector(selectOffersTakeaway);
  const keptInView = useKeptInView(orderIds.indexOf(currentId));
  if (onlyWithOthers && orderIds.every(id => id === currentId)) {
    return null;
  }
  return (
    <Row role="group" aria-label={registerText.openOrders}>
      <FlatList
        {...keptInView}
        horizontal
        data={orderIds}
        keyExtractor={String}
        renderItem={renderChip}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
      <IconButton
        icon="plus"
        label={registerText.newOrder}
        onPress={() => run(offersTakeaway ? startTakeaway : goHome)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0, marginRight: -spacing.sm},
  chip: {maxWidth: 240, marginRight: spacing.sm},
  name: {flexShrink: 1},
});
