import dropRightWhile from 'lodash/dropRightWhile.js';
import map from 'lodash/map.js';
import truncate from 'lodash/truncate.js';
import {dependantsOf} from 'domain/catalogue/deletion';
import {orBlank, readTypedRecord} from 'domain/catalogue/typedRecord';
import {ruleText} from 'domain/menu/modifiers';
import {dotted} from 'localization/common';
import {manageText} from 'localization/manage';
import CountField from '../fields/CountField';
import NameField from '../fields/NameField';
import OptionsField, {blankOption} from '../fields/OptionsField';
import {relinkWrite} from '../fields/productLinks';
import RecordsField from '../fields/RecordsField';
import SideBySide from '../fields/SideBySide';

const text = manageText.modifiers;
const OPTION_SUMMARY = {length: 80, separator: ', ', omission: '…'};

function Fields({form, isNew}) {
  return (
    <>
      <NameField form={form} isNew={isNew} next="min" />
      <SideBySide>
        <CountField
          form={form}
          name="min"
          next="max"
          label={text.min}
          hint={text.minHint}
        />
        <CountField
          form={form}
          name="max"
          next="options.0.name"
          label={text.max}
        />
      </SideBySide>
      <OptionsField form={form} />
      <RecordsField
        form={form}
        kind="product"
        name="productIds"
        label={text.products}
      />
    </>
  );
}

function describe(group) {
  const names = group.options.map(option => option.name).join(', ');
  return {
    subtitle: dotted(ruleText(group), truncate(names, OPTION_SUMMARY)),
  };
}

function valuesOf({id, name = '', min = 0, max = 1, options}, {format, list}) {
  const typed = options?.map(option => ({
    ...option,
    priceDeltaCents: option.priceDeltaCents
      ? format.typed(option.priceDeltaCents)
      : '',
  }));
  return {
    name,
    min: String(min),
    max: String(max),
    options: typed ?? [blankOption(`${id}.1`)],
    productIds: map(dependantsOf('modifierGroup', {id}, list), 'id'),
  };
}

const isSpareRow = ({name, priceDeltaCents}, index) =>
  index > 0 && (name + priceDeltaCents).trim() === '';

function readGroup(values, format) {
  const readExtra = orBlank(
    typed => format.parseAmount(typed, {allowNegative: true}),
    0,
  );
  const extras = values.options.map((_, index) => [
    `options.${index}.priceDeltaCents`,
    readExtra,
  ]);
  return readTypedRecord('modifierGroup', values, {
    min: orBlank(format.parseCount, 0),
    max: format.parseCount,
    ...Object.fromEntries(extras),
  });
}

function read({productIds, ...values}, {format, list}, {startValues}) {
  const options = dropRightWhile(values.options, isSpareRow);
  const {record, fields} = readGroup({...values, options}, format);
  const links = {
    field: 'modifierGroupIds',
    id: values.id,
    chosen: productIds,
    before: startValues.productIds,
  };
  return record ? {record, afterwards: [relinkWrite(links, list)]} : {fields};
}

export const modifiers = {
  kind: 'modifierGroup',
  text,
  icon: 'list-filter',
  Fields,
  describe,
  valuesOf,
  read,
};
