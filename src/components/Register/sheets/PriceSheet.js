import {readPrice} from 'domain/orders/typed';
import {registerText} from 'localization/register';
import {useFormat} from 'store/hooks';
import {changeLine} from 'store/register/lineSagas';
import KeypadSheet from './KeypadSheet';
import {useDishName} from '../useDishName';
import {useSubmit} from './useSubmit';

export default function PriceSheet({line, onClose}) {
  const submit = useSubmit(onClose);
  const name = useDishName(line);
  const format = useFormat();
  return (
    <KeypadSheet
      title={name}
      subtitle={registerText.menuPrice(format.amount(line.menuPriceCents))}
      label={registerText.priceOfOne}
      current={format.typed(line.unitPriceCents)}
      decimalMark={format.decimals > 0 ? format.decimalMark : undefined}
      read={text => readPrice(text, format)}
      onValue={unitPriceCents =>
        submit(changeLine, 'line.setPrice', line.id, {unitPriceCents})
      }
      onClose={onClose}
    />
  );
}
