import {useMemo, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import EmptyState from 'common/display/EmptyState';
import Text from 'common/primitives/Text';
import {registerText} from 'localization/register';
import {
  selectCartRows,
  selectCurrentOrderId,
  selectOffersTakeaway,
  selectSelectedLineId,
} from 'store/register/selectors';
import {lineSelected} from 'store/register/slice';
import {spacing} from 'theme';
import ShareRow from 'widgets/bill/ShareRow';
import CartLine from './CartLine';
import FreeTableButton from './FreeTableButton';
import SameAgain from './SameAgain';
import {useRowsDrawn} from './useRowsDrawn';

const GroupHeading = ({title}) => (
  <Text
    role="heading"
    aria-level={3}
    variant="small"
    weight="semibold"
    tone="muted"
    style={styles.heading}>
    {title}
  </Text>
);

function NoLines() {
  const canOrder = useSelector(
    state =>
      Boolean(selectCurrentOrderId(state)) || selectOffersTakeaway(state),
  );
  return (
    <EmptyState
      message={canOrder ? registerText.emptyCart : registerText.pickTable}>
      <FreeTableButton />
    </EmptyState>
  );
}

function EarlierLines({onShow}) {
  const dispatch = useDispatch();
  const show = () => {
    dispatch(lineSelected(null));
    onShow();
  };
  return (
    <Button
      icon="chevron-up"
      title={registerText.earlierLines}
      onPress={show}
    />
  );
}

function rowOf({key, heading, label, cents}, cart) {
  if (label) {
    return <ShareRow key={key} label={label} cents={cents} />;
  }
  return heading === undefined ? (
    <CartLine key={key} lineId={key} cart={cart} />
  ) : (
    <GroupHeading key={key} title={heading} />
  );
}

function Lines() {
  const rows = useSelector(selectCartRows);
  const selectedId = useSelector(selectSelectedLineId);
  const selected = rows.findIndex(row => row.key === selectedId);
  const {from, to, unfold, scrollProps, sizes} = useRowsDrawn(
    rows.length,
    selected,
  );
  const scroller = useRef(null);
  const cart = useMemo(() => ({scroller, sizes}), [sizes]);
  return (
    <ScrollView
      key={from}
      {...scrollProps}
      ref={scroller}
      testID="cart"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}>
      {from > 0 && <EarlierLines onShow={unfold} />}
      {rows.length === 0 && <NoLines />}
      {rows.slice(from, to).map(row => rowOf(row, cart))}
      {to >= rows.length && <SameAgain />}
    </ScrollView>
  );
}

/** Each order gets its own list, so that none starts where another was scrolled to. */
export default function CartLines() {
  return <Lines key={useSelector(selectCurrentOrderId)} />;
}

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {flexGrow: 1},
  heading: {paddingHorizontal: spacing.sm, paddingTop: spacing.md},
});
