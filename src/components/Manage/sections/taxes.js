import FormField from 'common/form/FormField';
import FormToggle from 'common/form/FormToggle';
import {readTypedRecord} from 'domain/catalogue/typedRecord';
import {manageText} from 'localization/manage';
import NameField from '../fields/NameField';

const text = manageText.taxes;

function Fields({form, isNew}) {
  return (
    <>
      <NameField form={form} isNew={isNew} next="ratePct" />
      <FormField
        form={form}
        name="ratePct"
        label={text.rate}
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormToggle
        form={form}
        name="inclusive"
        label={text.inclusive}
        hint={text.inclusiveHint}
      />
      <FormToggle
        form={form}
        name="active"
        label={manageText.active}
        hint={text.activeHint}
      />
    </>
  );
}

export const taxes = {
  kind: 'tax',
  text,
  icon: 'percent',
  Fields,
  describe: (tax, {format}) => ({
    subtitle: tax.inclusive ? text.inclusive : text.exclusive,
    value: format.percent(tax.ratePct),
    badge: !tax.active && manageText.inactive,
  }),
  valuesOf: (
    {name = '', ratePct = '', inclusive, active = true},
    {format, settings},
  ) => ({
    name,
    ratePct: format.decimal(ratePct),
    inclusive: inclusive ?? settings['tax.newTaxesInclusive'],
    active,
  }),
  read: (values, {format}) =>
    readTypedRecord('tax', values, {ratePct: format.parsePercent}),
};
