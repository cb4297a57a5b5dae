import {useCallback, useMemo, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/Button';
import EmptyState from 'common/EmptyState';
import Text from 'common/Text';
import {registerText} from 'localization/register';
import {
  selectCartRows,
  selectCurrentOrderId,
  selectOffersTakeaway,
  selectSelectedLineId,
} from 'store/register/selectors';
import {lineSelected} from 'store/register/slice';
import {spacing} from 'theme';
import {useKeptInView} from '../useKeptInView';
import CartLine from './CartLine';
import SameAgain from './SameAgain';

const ROWS_ABOVE = 9;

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

/** To reach a line far down a long order at once, it folds away the rows before it. */
function Lines() {
  const rows = useSelector(selectCartRows);
  const selectedId = useSelector(selectSelectedLineId);
  const selected = rows.findIndex(row => row.key === selectedId);
  const [folded, setFolded] = useState(0);
  if (
    folded > 0 &&
    (folded >= rows.length || (selected >= 0 && selected < folded))
  ) {
    setFolded(0);
  }
  const foldUpTo = useCallback(
    index => setFolded(count => count + index - ROWS_ABOVE),
    [],
  );
  const keptInView = useKeptInView(selected - folded, {
    onFar: foldUpTo,
    rowGrows: true,
  });
  const shownRows = useMemo(() => rows.slice(folded), [rows, folded]);
  return (
    <FlatList
      key={folded}
      {...keptInView}
      testID="cart"
      data={shownRows}
      ListHeaderComponent={
        folded > 0 && <EarlierLines onShow={() => setFolded(0)} />
      }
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
