import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import EmptyState from 'common/display/EmptyState';
import List from 'common/list/List';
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

const LINES_AT_ONCE = 12;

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

function renderRow({key, heading, label, cents}, _index, ref) {
  if (label) {
    return <ShareRow key={key} label={label} cents={cents} />;
  }
  return heading === undefined ? (
    <CartLine key={key} lineId={key} ref={ref} />
  ) : (
    <GroupHeading key={key} title={heading} />
  );
}

function Lines() {
  const rows = useSelector(selectCartRows);
  const selectedId = useSelector(selectSelectedLineId);
  return (
    <List
      testID="cart"
      rows={rows}
      renderRow={renderRow}
      pageSize={LINES_AT_ONCE}
      revealed={rows.findIndex(row => row.key === selectedId)}
      renderFold={unfold => <EarlierLines onShow={unfold} />}
      empty={<NoLines />}
      footer={<SameAgain />}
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
