import isEmpty from 'lodash/isEmpty.js';
import {DEFAULT_SEATS} from 'domain/catalogue/schemas';
import {readTypedRecord} from 'domain/catalogue/typedRecord';
import {manageText} from 'localization/manage';
import {containerValues, readContainer} from './container';
import ContainerField from './ContainerField';
import CountField from './CountField';

/** The area and the seats, of one table or of a numbered run. */
export default function SeatingFields({form}) {
  return (
    <>
      <ContainerField form={form} kind="table" />
      <CountField form={form} name="seats" label={manageText.tables.seats} />
    </>
  );
}

export const seatingValues = (table, list) => ({
  ...containerValues('table', table, list),
  seats: String(table.seats ?? DEFAULT_SEATS),
});

export function readTable(values, {list, format}) {
  const area = readContainer('table', values, list);
  const table = readTypedRecord('table', area.values, {
    seats: format.parseCount,
  });
  const fields = {...table.fields, ...area.fields};
  return isEmpty(fields)
    ? {record: table.record, areaWrite: area.write}
    : {fields};
}
