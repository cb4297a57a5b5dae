import {useRef} from 'react';
import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import Banner from 'common/display/Banner';
import {useLayout} from 'common/hooks/useLayout';
import Sheet from 'common/overlays/Sheet';
import {rearrangeText} from 'localization/floor';
import {rearrange} from 'store/floor/sagas';
import {selectTableSummary} from 'store/floor/selectors';
import {useFlow, useOrderTitle, useSetting} from 'store/hooks';
import {selectList} from 'store/records/selectors';
import {selectOffersTakeaway} from 'store/register/selectors';
import {sizes, spacing} from 'theme';
import TableGrid from 'widgets/tables/TableGrid';
import {TARGETS} from 'widgets/tables/targets';

/** Picks the table that an order, or some `lines` of it, goes to. */
export default function TargetSheet({kind, order, lines, onDone, onClose}) {
  const run = useFlow();
  const {width} = useLayout();
  const titleOf = useOrderTitle();
  const offersTakeaway = useSelector(selectOffersTakeaway);
  const takeaway = useSetting('order.takeawayLabel');
  const isMoving = useRef(false);
  const accepts = TARGETS[kind];
  const hasTarget = useSelector(state =>
    selectList(state, 'table').some(
      ({id}) => id !== order.tableId && accepts(selectTableSummary(state, id)),
    ),
  );
  const pick = async table => {
    // A double tap must not move the same quantities twice.
    if ((table && table.id === order.tableId) || isMoving.current) {
      return;
    }
    isMoving.current = true;
    if (await run(rearrange, {kind, orderId: order.id, lines}, table)) {
      onDone();
    } else {
      isMoving.current = false;
    }
  };
  const text = rearrangeText[kind];
  return (
    <Sheet
      tall
      size="large"
      scroll={false}
      title={text.pickTarget(titleOf(order))}
      footer={
        lines &&
        order.tableId &&
        offersTakeaway && (
          <Button
            icon="shopping-bag"
            title={takeaway}
            onPress={() => pick(null)}
          />
        )
      }
      onClose={onClose}>
      {!hasTarget && <Banner icon="info" message={text.noTarget} />}
      <TableGrid
        width={Math.min(width, sizes.tabletFrom) - 2 * spacing.lg}
        chosenId={order.tableId}
        accepts={accepts}
        onPress={pick}
      />
    </Sheet>
  );
}
