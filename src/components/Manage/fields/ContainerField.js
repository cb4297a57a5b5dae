import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import FormField from 'common/form/FormField';
import FormPicker from 'common/form/FormPicker';
import {PARENTS} from 'domain/catalogue/records';
import {useList} from 'store/hooks';
import {CONTAINER_TEXT, NEW_CONTAINER} from './container';

/** Picks a product's category or a table's area, or names a new one. */
export default function ContainerField({form, kind}) {
  const parent = PARENTS[kind];
  const text = CONTAINER_TEXT[kind];
  const existing = useList(parent.kind).map(({id, name}) => ({
    value: id,
    label: name,
  }));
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
