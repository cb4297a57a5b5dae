import {readQuantity} from 'domain/orders/typed';
import {registerText} from 'localization/register';
import {useFormat} from 'store/hooks';
import {editLine} from 'store/register/lineSagas';
import KeypadSheet from './KeypadSheet';
import {useDishName} from '../useDishName';
import {useSubmit} from './useSubmit';

export default function QuantitySheet({line, onClose}) {
  const submit = useSubmit(onClose);
  const name = useDishName(line);
  const format = useFormat();
  return (
    <KeypadSheet
      title={name}
      label={registerText.howMany}
      current={String(line.qty)}
      read={text => readQuantity(text, format)}
      onValue={qty => submit(editLine, line.id, {qty})}
      onClose={onClose}
    />
  );
}
