import FormToggle from 'common/form/FormToggle';
import {readTypedRecord} from 'domain/catalogue/typedRecord';
import {manageText} from 'localization/manage';
import NameField from '../fields/NameField';

const text = manageText.methods;

function Fields({form, isNew}) {
  return (
    <>
      <NameField form={form} isNew={isNew} />
      <FormToggle
        form={form}
        name="isCash"
        label={text.isCash}
        hint={text.isCashHint}
      />
      <FormToggle form={form} name="active" label={manageText.active} />
    </>
  );
}

export const methods = {
  kind: 'paymentMethod',
  text,
  icon: 'wallet',
  canArrange: true,
  Fields,
  describe: method => ({
    subtitle: method.isCash ? text.givesChange : text.exactOnly,
    badge: !method.active && manageText.inactive,
  }),
  valuesOf: ({name = '', isCash = false, active = true}) => ({
    name,
    isCash,
    active,
  }),
  read: values => readTypedRecord('paymentMethod', values),
};
