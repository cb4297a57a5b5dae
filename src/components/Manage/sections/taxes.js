import FormField from 'common/form/FormField';
import FormToggle from 'common/form/FormToggle';
import {readTypedRecord} from 'domain/catalogue/typedRecord';
import {manageText} from 'localization/manage';
import NameField from '../fields/NameField';
import {linkedRecords, relinkWrite} from '../fields/productLinks';
import {useCatalogue} from '../useCatalogue';

const text = manageText.taxes;

const untaxedIds = list =>
  list('product')
    .filter(({taxIds}) => linkedRecords('tax', taxIds, list).length === 0)
    .map(({id}) => id);

function Fields({form, isNew}) {
  const untaxedCount = untaxedIds(useCatalogue().list).length;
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
      {untaxedCount > 0 && (
        <FormToggle
          form={form}
          name="coversUntaxed"
          label={text.coverUntaxed(untaxedCount)}
        />
      )}
    </>
  );
}

function read({coversUntaxed, ...values}, {format, list}) {
  const {record, fields} = readTypedRecord('tax', values, {
    ratePct: format.parsePercent,
  });
  const links = {
    field: 'taxIds',
    id: values.id,
    chosen: coversUntaxed ? untaxedIds(list) : [],
  };
  return record ? {record, afterwards: [relinkWrite(links, list)]} : {fields};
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
    coversUntaxed: false,
  }),
  read,
};
