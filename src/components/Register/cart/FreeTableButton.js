import {useSelector} from 'react-redux';
import Button from 'common/controls/Button';
import {canFreeTable} from 'domain/orders/tables';
import {seatingText} from 'localization/floor';
import {freeTable} from 'store/floor/sagas';
import {useFlow} from 'store/hooks';
import {selectCurrentOrder} from 'store/register/selectors';

function selectOrderToFree(state) {
  const order = selectCurrentOrder(state);
  return order && canFreeTable(order) ? order : null;
}

/** For guests who leave without ordering, and for a table that was tapped by mistake. */
export default function FreeTableButton() {
  const run = useFlow();
  const order = useSelector(selectOrderToFree);
  return (
    order && (
      <Button
        icon="armchair"
        title={seatingText.freeTable}
        onPress={() => run(freeTable, order)}
      />
    )
  );
}
