import pick from 'lodash/pick.js';
import Button from 'common/controls/Button';
import FormSheet from 'common/form/FormSheet';
import {showFailure, useSavingForm} from 'common/form/useSavingForm';
import {nameOf} from 'domain/catalogue/records';
import {catalogueText} from 'localization/catalogue';
import {commonText} from 'localization/common';
import {manageText} from 'localization/manage';
import {deleteRecord, saveWrites} from 'store/admin/sagas';
import {newId} from 'store/context';
import {useFlow} from 'store/hooks';
import {toastSuccess} from 'store/toasts/sagas';
import {editOf} from './editOf';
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
  draft,
  onNext,
  onClose,
}) {
  const {kind, text, Fields, keptForNext} = section;
  const run = useFlow();
  const catalogue = useCatalogue();
  const form = useSavingForm(
    draft?.startValues ?? section.valuesOf(record, catalogue),
    save,
    isOneOfMany ? startAnother : onClose,
  );
  useDraft(form, {kind, record, isNew, draft});
  const hasNothingMore = !form.formState.isDirty && isOneOfMany;

  async function save(values) {
    if (!isNew && !catalogue.list(kind).some(({id}) => id === record.id)) {
      return {message: catalogueText.gone(nameOf(record))};
    }
    const startValues = form.formState.defaultValues;
    const {
      record: saved,
      first = [],
      afterwards = [],
      fields,
    } = section.read({...values, id: record.id}, catalogue, {
      startValues,
      spareId: await run(newId),
    });
    if (!saved) {
      return {fields};
    }
    const own = isNew
      ? saved
      : editOf(saved, {values, startValues, opened: record});
    const writes = [...first, [kind, [own]], ...afterwards];
    return {...(await run(saveWrites, writes)), saved};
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
