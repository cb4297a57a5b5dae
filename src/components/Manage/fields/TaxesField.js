import {useController} from 'react-hook-form';
import Button from 'common/controls/Button';
import Picker from 'common/picker/Picker';
import {withRate} from 'domain/orders/totalRows';
import {manageText} from 'localization/manage';
import {useFormat, useList} from 'store/hooks';

const text = manageText.products;
const NO_TAX = {value: '', label: text.noTax};

/** Picking a tax replaces the one shown, so that nobody charges two by accident. */
export default function TaxesField({form}) {
  const format = useFormat();
  const taxes = useList('tax');
  const {field, fieldState} = useController({
    control: form.control,
    name: 'taxIds',
  });
  const chosen = field.value;
  const slots = chosen.length > 0 ? chosen : [NO_TAX.value];
  const isFree = tax => tax.active && !chosen.includes(tax.id);
  const nextFree = taxes.find(isFree);

  const optionsBeside = taxId =>
    taxes
      .filter(tax => tax.id === taxId || isFree(tax))
      .map(tax => ({
        value: tax.id,
        label: text.taxOption(
          withRate(tax.name, tax.ratePct, format),
          tax.active,
        ),
      }));
  const replace = (oldId, newId) =>
    field.onChange(
      slots.map(id => (id === oldId ? newId : id)).filter(Boolean),
    );

  return (
    <>
      {slots.map((taxId, index) => (
        <Picker
          key={index}
          label={index === 0 ? text.tax : text.furtherTax(index + 1)}
          hint={taxes.length === 0 ? text.noTaxesHint : undefined}
          error={index === 0 ? fieldState.error?.message : undefined}
          options={[NO_TAX, ...optionsBeside(taxId)]}
          value={taxId}
          onChange={newId => replace(taxId, newId)}
        />
      ))}
      {chosen.length > 0 && nextFree ? (
        <Button
          icon="plus"
          title={text.addTax}
          onPress={() => field.onChange([...chosen, nextFree.id])}
        />
      ) : null}
    </>
  );
}
