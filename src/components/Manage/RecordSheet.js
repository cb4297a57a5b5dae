import pick from 'lodash/pick.js';
import Button from 'common/Button';
import FormSheet from 'common/form/FormSheet';
import {showFailure, useSavingForm} from 'common/form/useSavingForm';
import {nameOf} from 'domain/catalogue/records';
import {commonText} from 'localization/common';
import {manageText} from 'localization/manage';
import {deleteRecord, saveWrites} from 'store/admin/sagas';
import {newId} from 'store/context';
import {useFlow} from 'store/hooks';
import {toastSuccess} from 'store/toasts/sagas';
import {useCatalogue} from './useCatalogue';
import {useDraft} from './useDraft';

/**
 * A new record comes with its id, so that saving again after a lost answer makes no second one.
 * Once it `isOneOfMany`, Enter saves it and starts the next.
 */
export default function RecordSheet({
  section,
  record,
  isNew,
  isOneOfMany,
  typed,
  onNext,
  onClose,
}) {
  const {kind, text, Fields, keptForNext} = section;
  const run = useFlow();
  const catalogue = useCatalogue();
  const form = useSavingForm(
    section.valuesOf(record, catalogue),
    save,
    isOneOfMany ? startAnother : onClose,
  );
  useDraft(form, {kind, record, isNew, typed});
  const hasNothingMore = !form.formState.isDirty && isOneOfMany;

  async function save(values) {
    const {defaultValues} = form.formState;
    const {
      record: saved,
      writes = [[kind, [saved]]],
      fields,
    } = section.read({...values, id: record.id}, catalogue, defaultValues);
    return saved ? {...(await run(saveWrites, writes)), saved} : {fields};
  }

  async function startAnother({saved}) {
    const next = {...pick(saved, keptForNext), id: await run(newId)};
    const values = section.valuesOf(next, catalogue);
    onNext({record: next, isNew, isOneOfMany: true});
    form.reset(values, {keepFieldsRef: true});
    form.setFocus(Object.keys(values)[0]);
    run(toastSuccess, manageText.saved(nameOf(saved).trim()));
  }

  async function remove() {
    const {ok, message} = await run(deleteRecord, kind, record);
    if (ok) {
      onClose();
    } else {
      showFailure(form, {message});
    }
  }

  const otherAction = isNew ? (
    <Button
      title={manageText.saveAndAdd}
      onPress={() => form.submit(startAnother)}
    />
  ) : (
    <Button
      variant="danger"
      icon="trash"
      title={manageText.delete}
      onPress={remove}
    />
  );
  return (
    <FormSheet
      form={form}
      title={isNew ? text.add : text.edit}
      otherAction={otherAction}
      submitTitle={hasNothingMore ? commonText.done : commonText.save}
      onPressSubmit={hasNothingMore ? onClose : () => form.submit(onClose)}
      onClose={onClose}>
      <Fields form={form} record={record} isNew={isNew} />
    </FormSheet>
  );
}
