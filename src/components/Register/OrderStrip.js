import clamp from 'lodash/clamp';
import {memo, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from 'common/controls/Chip';
import IconButton from 'common/controls/IconButton';
import List from 'common/list/List';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {useTextScale} from 'common/primitives/textSize';
import {registerText} from 'localization/register';
import {selectDueOn} from 'store/floor/selectors';
import {useFlow, useFormat} from 'store/hooks';
import {goHome, showOrder, startTakeaway} from 'store/register/sagas';
import {
  selectOffersTakeaway,
  selectOrderTabs,
  selectWholeOrder,
} from 'store/register/selectors';
import {spacing} from 'theme';

const WIDTH = {perLetter: 11, least: 104, most: 208};
const CHIPS_AT_ONCE = 10;

const OrderChip = memo(({orderId, title, width}) => {
  const run = useFlow();
  const cents = useSelector(state => selectDueOn(state, orderId));
  const total = useFormat().amount(cents);
  const isCurrent = useSelector(
    state => selectWholeOrder(state)?.id === orderId,
  );
  const tone = isCurrent ? 'accent' : 'default';
  return (
    <Chip
      soft
      selected={isCurrent}
      label={registerText.switchTo(title, total)}
      onPress={() => run(showOrder, orderId)}
      style={[styles.chip, {width}]}>
      <Text variant="strong" tone={tone} numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" tone={tone} numberOfLines={1}>
        {total}
      </Text>
    </Chip>
  );
});

/** Every open order, one tap away. */
export default function OrderStrip({onlyWithOthers}) {
  const run = useFlow();
  // An order that has just been opened is drawn before its chip.
  const tabs = useDeferredValue(useSelector(selectOrderTabs));
  const currentId = useSelector(state => selectWholeOrder(state)?.id);
  const offersTakeaway = useSelector(selectOffersTakeaway);
  const scale = useTextScale();
  // Widths known beforehand let the strip jump to any chip without drawing those before it.
  const widthOf = ({title}) =>
    Math.round(
      scale * clamp(title.length * WIDTH.perLetter, WIDTH.least, WIDTH.most),
    );
  const renderChip = tab => (
    <OrderChip
      key={tab.id}
      orderId={tab.id}
      title={tab.title}
      width={widthOf(tab) - spacing.sm}
    />
  );
  if (tabs.every(({id}) => onlyWithOthers && id === currentId)) {
    return null;
  }
  return (
    <Row role="group" aria-label={registerText.openOrders}>
      <List
        horizontal
        rows={tabs}
        renderRow={renderChip}
        lengthOf={widthOf}
        pageSize={CHIPS_AT_ONCE}
        revealed={tabs.findIndex(({id}) => id === currentId)}
        showsHorizontalScrollIndicator={false}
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
  chip: {
    flexDirection: 'column',
    gap: 0,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
