import {View} from 'react-native';
import Button from 'common/controls/Button';
import ListRow from 'common/controls/ListRow';
import Stepper from 'common/controls/Stepper';
import Badge from 'common/display/Badge';
import {dishName} from 'domain/menu/naming';
import {itemText, modifierNames} from 'domain/orders/lineText';
import {refundableQty} from 'domain/refunds/remaining';
import {billedLines} from 'domain/totals';
import {refundText} from 'localization/refund';

/** `chosen` is how many of each line go back, by its id. */
export default function RefundItems({order, chosen, onChange}) {
  const lines = billedLines(order);
  const most = Object.fromEntries(
    lines.map(line => [line.id, refundableQty(order, line)]),
  );
  return (
    <>
      <View>
        {lines.map(line => (
          <ListRow
            key={line.id}
            title={itemText(line)}
            subtitle={modifierNames(line).join(', ')}
            actions={
              most[line.id] > 0 ? (
                <Stepper
                  label={dishName(line)}
                  value={chosen[line.id] ?? 0}
                  max={most[line.id]}
                  onChange={qty => onChange({...chosen, [line.id]: qty})}
                />
              ) : (
                <Badge title={refundText.refundedAlready} />
              )
            }
          />
        ))}
      </View>
      <Button title={refundText.everything} onPress={() => onChange(most)} />
    </>
  );
}
