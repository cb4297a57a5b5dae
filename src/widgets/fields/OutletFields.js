import FormField from 'common/form/FormField';
import FormPicker from 'common/form/FormPicker';
import {CURRENCIES} from 'domain/format/currencies';
import {manageText} from 'localization/manage';

const text = manageText.outlet;

const CURRENCY_OPTIONS = CURRENCIES.map(({code, name}) => ({
  value: code,
  label: `${code} · ${name}`,
}));

export default function OutletFields({form, next}) {
  return (
    <>
      <FormField form={form} name="name" next={next} label={text.name} />
      <FormPicker
        form={form}
        name="currency"
        label={text.currency}
        hint={text.currencyHint}
        options={CURRENCY_OPTIONS}
      />
    </>
  );
}
