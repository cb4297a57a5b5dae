import pickBy from 'lodash/pickBy.js';
import {useState} from 'react';
import Button from 'common/controls/Button';
import FormSheet from 'common/form/FormSheet';
import {useSavingForm} from 'common/form/useSavingForm';
import {checkRun, suggestedRun} from 'domain/catalogue/numberedTables';
import {manageText} from 'localization/manage';
import {saveWrites} from 'store/admin/sagas';
import {newId} from 'store/context';
import {useFlow, useList} from 'store/hooks';
import CountField from './fields/CountField';
import SeatingFields, {readTable, seatingValues} from './fields/SeatingFields';
import SideBySide from './fields/SideBySide';
import {useCatalogue} from './useCatalogue';

const text = manageText.tables;

export default function NumberedTables({disabled}) {
  const run = useFlow();
  const {from, to} = suggestedRun(useList('table'));
  const [runId, setRunId] = useState();
  return (
    <>
      <Button
        title={text.addRun(from, to)}
        disabled={disabled}
        onPress={() => run(newId).then(setRunId)}
      />
      {runId && (
        <RunSheet id={runId} from={from} to={to} onClose={() => setRunId()} />
      )}
    </>
  );
}

function readRun({from, to, ...seating}, catalogue, spareId) {
  const [first, last] = [from, to].map(typed =>
    catalogue.format.parseCount(typed),
  );
  if (first.error || last.error) {
    return {fields: pickBy({from: first.error, to: last.error})};
  }
  const {value: labels, error} = checkRun(
    first.value,
    last.value,
    catalogue.list('table'),
  );
  if (error) {
    return {fields: {to: error}};
  }
  const {
    record,
    first: areaWrites,
    fields,
  } = readTable({...seating, label: labels[0]}, catalogue, spareId);
  const tables = labels.map(label => ({
    ...record,
    id: `${seating.id}.${label}`,
    label,
  }));
  return record ? {writes: [...areaWrites, ['table', tables]]} : {fields};
}

function RunSheet({id, from, to, onClose}) {
  const run = useFlow();
  const catalogue = useCatalogue();
  const startValues = {
    from: String(from),
    to: String(to),
    ...seatingValues({}, catalogue.list),
  };
  const form = useSavingForm(
    startValues,
    async values => {
      const {writes, fields} = readRun(
        {...values, id},
        catalogue,
        await run(newId),
      );
      return writes ? run(saveWrites, writes) : {fields};
    },
    onClose,
  );
  return (
    <FormSheet
      form={form}
      title={text.runTitle}
      subtitle={text.runHint}
      onClose={onClose}>
      <SideBySide>
        <CountField form={form} name="from" next="to" label={text.from} />
        <CountField form={form} name="to" label={text.to} />
      </SideBySide>
      <SeatingFields form={form} />
    </FormSheet>
  );
}
