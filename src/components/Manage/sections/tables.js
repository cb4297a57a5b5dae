import {dotted} from 'localization/common';
import {manageText} from 'localization/manage';
import NameField from '../fields/NameField';
import SeatingFields, {readTable, seatingValues} from '../fields/SeatingFields';
import NumberedTables from '../NumberedTables';

const text = manageText.tables;

function Fields({form, isNew}) {
  return (
    <>
      <NameField
        form={form}
        isNew={isNew}
        next="seats"
        name="label"
        label={text.label}
      />
      <SeatingFields form={form} />
    </>
  );
}

export const tables = {
  kind: 'table',
  text,
  icon: 'armchair',
  canArrange: true,
  keptForNext: ['areaId', 'seats'],
  Action: NumberedTables,
  Fields,
  describe: ({areaId, seats}, {list}) => ({
    subtitle: dotted(
      list('area').find(({id}) => id === areaId).name,
      text.seatCount(seats),
    ),
  }),
  valuesOf: (table, {list}) => ({
    label: table.label ?? '',
    ...seatingValues(table, list),
  }),
  read: (values, catalogue, {spareId}) => readTable(values, catalogue, spareId),
};
