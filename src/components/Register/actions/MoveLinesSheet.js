import {useState} from 'react';
import {FlatList} from 'react-native';
import Button from 'common/controls/Button';
import ListRow from 'common/controls/ListRow';
import Stepper from 'common/controls/Stepper';
import Sheet from 'common/overlays/Sheet';
import {dishName} from 'domain/menu/naming';
import {itemText, modifierNames} from 'domain/orders/lineText';
import {billedLines} from 'domain/totals';
import {dotted} from 'localization/common';
import {orderActionsText} from 'localization/floor';
import {orderText} from 'localization/ordering';
import {useSetting} from 'store/hooks';
import {lineBadge} from '../cart/lineWords';
import TargetSheet from './TargetSheet';

const detailsOf = (line, usesKitchen) =>
  dotted(
    lineBadge(line, usesKitchen)?.title,
    line.seat && orderText.seat(line.seat),
    ...modifierNames(line),
    line.note,
  );

/** Picks how many of each line go to another table, and then the table. */
export default function MoveLinesSheet({order, onDone, onClose}) {
  const [counts, setCounts] = useState({});
  const [isPickingTable, setPickingTable] = useState(false);
  const usesKitchen = useSetting('kitchen.enabled');
  const lines = billedLines(order);
  const countOf = line => Math.min(counts[line.id] ?? 0, line.qty);
  const chosen = lines
    .filter(countOf)
    .map(line => ({lineId: line.id, qty: countOf(line)}));
  const pickTable = () => setPickingTable(chosen.length > 0);
  const drawLine = ({item: line}) => (
    <ListRow
      title={itemText(line)}
      subtitle={detailsOf(line, usesKitchen)}
      actions={
        <Stepper
          label={dishName(line)}
          value={countOf(line)}
          max={line.qty}
          onChange={count => setCounts({...counts, [line.id]: count})}
        />
      }
    />
  );
  return (
    <Sheet
      scroll={false}
      title={orderActionsText.moveLines}
      onClose={onClose}
      onSubmit={pickTable}
      footer={
        <Button
          large
          variant="accent"
          title={orderActionsText.chooseTable}
          disabled={chosen.length === 0}
          onPress={pickTable}
        />
      }>
      <FlatList data={lines} renderItem={drawLine} />
      {isPickingTable && (
        <TargetSheet
          kind="moveLines"
          order={order}
          lines={chosen}
          onDone={onDone}
          onClose={() => setPickingTable(false)}
        />
      )}
    </Sheet>
  );
}
