import {useState} from 'react';
import {useSelector} from 'react-redux';
import Chip from 'common/controls/Chip';
import Toggle from 'common/controls/Toggle';
import Row from 'common/primitives/Row';
import Text from 'common/primitives/Text';
import {registerText} from 'localization/register';
import {useSetting} from 'store/hooks';
import {changeLine} from 'store/register/lineSagas';
import {selectIsCounted} from 'store/register/menuSelectors';
import {useDishName} from '../useDishName';
import QuantityStepper from './QuantityStepper';
import SmallSheet from './SmallSheet';
import {useSubmit} from './useSubmit';

/** Asks how many of a line to void. It starts at one, as a void cannot be undone. */
export default function VoidSheet({line, onClose}) {
  const submit = useSubmit(onClose);
  const name = useDishName(line);
  const [qty, setQty] = useState(1);
  const isCounted = useSelector(state =>
    selectIsCounted(state, line.productId),
  );
  const [restock, setRestock] = useState(useSetting('stock.returnOnVoid'));
  return (
    <SmallSheet
      title={name}
      action={registerText.voidSome(qty, line.qty)}
      onClose={onClose}
      onSubmit={() => submit(changeLine, 'line.void', line.id, {qty, restock})}>
      {line.qty > 1 && (
        <>
          <Text variant="label">{registerText.howMany}</Text>
          <Row spread>
            <QuantityStepper value={qty} max={line.qty} onChange={setQty} />
            <Chip
              soft
              title={registerText.allOf(line.qty)}
              selected={qty === line.qty}
              onPress={() => setQty(line.qty)}
            />
          </Row>
        </>
      )}
      {isCounted && (
        <Toggle
          label={registerText.restock}
          hint={registerText.restockHint}
          value={restock}
          onChange={setRestock}
        />
      )}
    </SmallSheet>
  );
}
