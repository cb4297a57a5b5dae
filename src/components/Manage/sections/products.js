import isEmpty from 'lodash/isEmpty.js';
import map from 'lodash/map.js';
import FormField from 'common/form/FormField';
import FormToggle from 'common/form/FormToggle';
import {startingTaxIds} from 'domain/catalogue/records';
import {orBlank, readTypedRecord} from 'domain/catalogue/typedRecord';
import {withRate} from 'domain/orders/totalRows';
import {dotted} from 'localization/common';
import {manageText} from 'localization/manage';
import {useFormat, useSetting} from 'store/hooks';
import {containerValues, readContainer} from '../fields/container';
import ContainerField from '../fields/ContainerField';
import CountField from '../fields/CountField';
import NameField from '../fields/NameField';
import {linkedRecords} from '../fields/productLinks';
import RecordsField from '../fields/RecordsField';
import TaxesField from '../fields/TaxesField';
import SampleMenuButton from '../SampleMenuButton';

const text = manageText.products;

function Fields({form, isNew}) {
  const {sign} = useFormat();
  const countsStock = useSetting('stock.track');
  return (
    <>
      <NameField form={form} isNew={isNew} next="priceCents" />
      <FormField
        form={form}
        name="priceCents"
        label={text.price}
        suffix={sign}
        inputMode="decimal"
        selectTextOnFocus
      />
      <ContainerField form={form} kind="product" />
      <TaxesField form={form} />
      <RecordsField
        form={form}
        kind="modifierGroup"
        name="modifierGroupIds"
        label={text.groups}
      />
      {countsStock && (
        <CountField
          form={form}
          name="count"
          label={text.stock}
          hint={text.stockHint}
        />
      )}
      <FormToggle
        form={form}
        name="available"
        label={text.available}
        hint={text.availableHint}
      />
    </>
  );
}

/** A row says "No tax" only if the outlet has a tax. */
function taxesCharged({taxIds}, list, format) {
  const charged = linkedRecords('tax', taxIds, list)
    .filter(tax => tax.active)
    .map(tax => withRate(tax.name, tax.ratePct, format));
  return charged.join(' + ') || (list('tax').length > 0 && text.noTax);
}

function describe(product, {list, stock, settings, format}) {
  const category = list('category').find(({id}) => id === product.categoryId);
  const groups = linkedRecords('modifierGroup', product.modifierGroupIds, list);
  const count = settings['stock.track'] ? stock[product.id]?.count : null;
  return {
    subtitle: dotted(
      category?.name,
      taxesCharged(product, list, format),
      map(groups, 'name').join(', '),
      Number.isInteger(count) && text.inStock(count),
      product.sample && manageText.sample.mark,
    ),
    value: format.money(product.priceCents),
    badge: !product.available && text.soldOut,
  };
}

function valuesOf(product, {list, stock, settings, format}) {
  const {name = '', priceCents, available = true} = product;
  const stillThere = (kind, ids = []) =>
    map(linkedRecords(kind, ids, list), 'id');
  return {
    name,
    priceCents: priceCents === undefined ? '' : format.typed(priceCents),
    ...containerValues('product', product, list),
    taxIds: stillThere(
      'tax',
      product.taxIds ?? startingTaxIds(settings, list('tax')),
    ),
    modifierGroupIds: stillThere('modifierGroup', product.modifierGroupIds),
    count: String(stock[product.id]?.count ?? ''),
    available,
  };
}

function read({count, ...values}, {list, format}, {startValues, spareId}) {
  const category = readContainer('product', values, list, spareId);
  const {record, ...product} = readTypedRecord('product', category.values, {
    priceCents: format.parseAmount,
  });
  // A count that was left alone is not written back over what has been sold meanwhile.
  const stock =
    count === startValues.count
      ? {}
      : readTypedRecord(
          'stock',
          {id: values.id, count},
          {count: orBlank(format.parseCount, null)},
        );
  const fields = {...product.fields, ...category.fields, ...stock.fields};
  const afterwards = [['stock', stock.record ? [stock.record] : []]];
  return isEmpty(fields)
    ? {record, first: [category.write], afterwards}
    : {fields};
}

export const products = {
  kind: 'product',
  text,
  icon: 'utensils',
  canArrange: true,
  keptForNext: ['categoryId', 'taxIds'],
  Action: SampleMenuButton,
  Fields,
  describe,
  valuesOf,
  read,
};
