import {findByName, PARENTS} from 'domain/catalogue/records';
import {parseRecord} from 'domain/catalogue/schemas';
import {manageText} from 'localization/manage';

// A product's category and a table's area can be made from inside its form.

export const NEW_CONTAINER = '';
export const CONTAINER_TEXT = {
  product: manageText.categories,
  table: manageText.areas,
};

export function containerValues(kind, record, list) {
  const parent = PARENTS[kind];
  const containerId = record[parent.field] ?? list(parent.kind)[0]?.id;
  return {
    [parent.field]: containerId ?? NEW_CONTAINER,
    newContainer: containerId ? '' : CONTAINER_TEXT[kind].firstName,
  };
}

/**
 * `values` with the container's id filled in, the `write` that makes it if it is new, and any
 * bad `fields`. A new one takes `spareId`, which no record may have yet.
 */
export function readContainer(kind, {newContainer, ...values}, list, spareId) {
  const parent = PARENTS[kind];
  if (values[parent.field] !== NEW_CONTAINER) {
    return {values, write: [parent.kind, []]};
  }
  const wanted = {id: spareId, name: newContainer};
  const {record, fields} = parseRecord(parent.kind, wanted);
  const namesake = record && findByName(list(parent.kind), record.name);
  return {
    values: {...values, [parent.field]: (namesake ?? wanted).id},
    write: [parent.kind, namesake ? [] : [wanted]],
    fields: fields && {newContainer: fields.name},
  };
}
