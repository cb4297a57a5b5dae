import {useState} from 'react';
import {editLine} from 'store/register/lineSagas';
import NoteField from './NoteField';
import SmallSheet from './SmallSheet';
import {useDishName} from '../useDishName';
import {useSubmit} from './useSubmit';

export default function NoteSheet({line, onClose}) {
  const submit = useSubmit(onClose);
  const name = useDishName(line);
  const [note, setNote] = useState(line.note);
  const save = () => submit(editLine, line.id, {note});
  return (
    <SmallSheet
      title={name}
      hasWork={note !== line.note}
      onClose={onClose}
      onSubmit={save}>
      <NoteField autoFocus note={note} onChange={setNote} onSubmit={save} />
    </SmallSheet>
  );
}
