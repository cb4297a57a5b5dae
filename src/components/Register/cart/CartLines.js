import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import EmptyState from 'common/EmptyState';
import Text from 'common/Text';
import {registerText} from 'localization/register';
import {
  selectCartRows,
  selectCurrentOrderId,
  selectOffersTakeaway,
  selectSelectedLineId,
} from 'store/register/selectors';
import {spacing} from 'theme';
import {useKeptInView} from '../useKeptInView';
import CartLine from './CartLine';
import SameAgain from './SameAgain';

const renderRow = ({item: {key, heading}}) =>
  heading === undefined ? (
    <CartLine lineId={key} />
  ) : (
    <Text
      role="heading"
      aria-level={3}
      variant="small"
      weight="semibold"
      tone="muted"
      style={styles.heading}>
      {heading}
    </Text>
  );

function NoLines() {
  const canOrder = useSelector(
    state =>
      Boolean(selectCurrentOrderId(state)) || selectOffersTakeaway(state),
  );
  return (
    <EmptyState
      message={canOrder ? registerText.emptyCart : registerText.pickTable}
    />
  );
}

function Lines() {
  const rows = useSelector(selectCartRows);
  const selectedId = useSelector(selectSelectedLineId);
  const keptInView = useKeptInView(
    rows.findIndex(row => row.key === selectedId),
  );
  return (
    <FlatList
      {...keptInView}
      testID="cart"
      data={rows}
      renderItem={renderRow}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={NoLines}
      ListFooterComponent={SameAgain}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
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
