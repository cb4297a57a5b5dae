import xor from 'lodash/xor';
import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import Chip from 'common/controls/Chip';
import Field from 'common/controls/Field';
import Labelled from 'common/controls/Labelled';
import Row from 'common/primitives/Row';
import {startingTaxIds} from 'domain/catalogue/records';
import {withRate} from 'domain/orders/totalRows';
import {readOffMenuItem} from 'domain/orders/typed';
import {registerText} from 'localization/register';
import {useFormat, useList} from 'store/hooks';
import {selectSettings} from 'store/records/selectors';
import {addItem} from 'store/register/lineSagas';
import SmallSheet from './SmallSheet';
import {useSubmit} from './useSubmit';

export default function OffMenuSheet({onClose}) {
  const submit = useSubmit(onClose);
  const format = useFormat();
  const settings = useSelector(selectSettings);
  const taxes = useList('tax').filter(tax => tax.active);
  const [form, setForm] = useState({
    name: '',
    price: '',
    taxIds: startingTaxIds(settings, taxes),
  });
  const [errors, setErrors] = useState({});
  const priceField = useRef();

  const add = () => {
    const {item, fields = {}} = readOffMenuItem(form, format);
    setErrors(fields);
    if (item) {
      submit(addItem, {item});
    }
  };
  const fieldProps = field => ({
    value: form[field],
    error: errors[field],
    onChangeText: text => setForm({...form, [field]: text}),
  });

  return (
    <SmallSheet
      title={registerText.offMenuItem}
      action={registerText.addToOrder}
      hasWork={Boolean(form.name || form.price)}
      onClose={onClose}
      onSubmit={add}>
      <Field
        autoFocus
        label={registerText.name}
        enterKeyHint="next"
        blurOnSubmit={false}
        onSubmitEditing={() => priceField.current.focus()}
        {...fieldProps('name')}
      />
      <Field
        ref={priceField}
        label={registerText.price}
        inputMode="decimal"
        suffix={format.sign}
        onSubmitEditing={add}
        {...fieldProps('price')}
      />
      {taxes.length > 0 && (
        <Labelled label={registerText.taxes}>
          <Row wrap>
            {taxes.map(({id, name, ratePct}) => (
              <Chip
                soft
                key={id}
                title={withRate(name, ratePct, format)}
                selected={form.taxIds.includes(id)}
                onPress={() =>
                  setForm({...form, taxIds: xor(form.taxIds, [id])})
                }
              />
            ))}
          </Row>
        </Labelled>
      )}
    </SmallSheet>
  );
}
