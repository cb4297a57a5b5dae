import clamp from 'lodash/clamp';
import {memo, useDeferredValue, useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from 'common/controls/Chip';
import IconButton from 'common/controls/IconButton';
import {itemLayout, withOffsets} from 'common/layout/listLayout';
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
import {useKeptInView} from './useKeptInView';

const WIDTH = {perLetter: 11, least: 104, most: 208};

/** Widths known beforehand let the strip jump to any chip without drawing those before it. */
function layOut(tabs, scale) {
  const {perLetter, least, most} = WIDTH;
  const widthOf = ({title}) =>
    Math.round(scale * clamp(title.length * perLetter, least, most));
  return withOffsets(tabs.map(tab => ({...tab, length: widthOf(tab)})));
}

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

const renderChip = ({item: {id, title, length}}) => (
  <OrderChip orderId={id} title={title} width={length - spacing.sm} />
);

/** Every open order, one tap away. */
export default function OrderStrip({onlyWithOthers}) {
  const run = useFlow();
  // An order that has just been opened is drawn before its chip.
  const tabs = useDeferredValue(useSelector(selectOrderTabs));
  const currentId = useSelector(state => selectWholeOrder(state)?.id);
  const offersTakeaway = useSelector(selectOffersTakeaway);
  const scale = useTextScale();
  const chips = useMemo(() => layOut(tabs, scale), [tabs, scale]);
  const keptInView = useKeptInView(tabs.findIndex(({id}) => id === currentId));
  if (tabs.every(({id}) => onlyWithOthers && id === currentId)) {
    return null;
  }
  return (
    <Row role="group" aria-label={registerText.openOrders}>
      <FlatList
        {...keptInView}
        horizontal
        data={chips}
        renderItem={renderChip}
        getItemLayout={itemLayout}
        windowSize={3}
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
  chip: {
    flexDirection: 'column',
    gap: 0,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
