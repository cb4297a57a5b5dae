import isEmpty from 'lodash/isEmpty.js';
import unionBy from 'lodash/unionBy.js';
import {uniqueName} from 'domain/catalogue/rules';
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

const labelTaken = (table, list) =>
  uniqueName('label')({
    kind: 'table',
    kept: [table],
    after: unionBy([table], list('table'), 'id'),
  });

export function readTable(values, {list, format}, spareId) {
  const area = readContainer('table', values, list, spareId);
  const table = readTypedRecord('table', area.values, {
    seats: format.parseCount,
  });
  // The server would refuse the label only after it had saved a new area.
  const taken = table.record && labelTaken(table.record, list);
  const fields = {...table.fields, ...area.fields, ...taken?.fields};
  return isEmpty(fields)
    ? {record: table.record, first: [area.write]}
    : {fields};
}
