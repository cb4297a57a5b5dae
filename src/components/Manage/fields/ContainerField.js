import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import FormField from 'common/form/FormField';
import FormPicker from 'common/form/FormPicker';
import {PARENTS} from 'domain/catalogue/records';
import {CONTAINER_TEXT, NEW_CONTAINER} from './container';
import {useRecordOptions} from './useRecordOptions';

/** Picks a product's category or a table's area, or names a new one. */
export default function ContainerField({form, kind}) {
  const parent = PARENTS[kind];
  const text = CONTAINER_TEXT[kind];
  const existing = useRecordOptions(parent.kind);
  const chosen = useWatch({control: form.control, name: parent.field});
  const hasChoice = existing.length > 0 || chosen !== NEW_CONTAINER;
  const hasPickedNew = hasChoice && chosen === NEW_CONTAINER;
  const {setFocus} = form;
  useEffect(() => {
    if (hasPickedNew) {
      setFocus('newContainer');
    }
  }, [hasPickedNew, setFocus]);
  return (
    <>
      {hasChoice && (
        <FormPicker
          form={form}
          name={parent.field}
          label={text.pick}
          options={[...existing, {value: NEW_CONTAINER, label: text.pickNew}]}
        />
      )}
      {chosen === NEW_CONTAINER && (
        <FormField
          form={form}
          name="newContainer"
          label={hasChoice ? text.newName : text.pick}
          selectTextOnFocus
        />
      )}
    </>
  );
}
