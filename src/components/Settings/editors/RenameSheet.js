import {useState} from 'react';
import Button from 'common/controls/Button';
import Field from 'common/controls/Field';
import Sheet from 'common/overlays/Sheet';
import {commonText} from 'localization/common';
import {settingsText} from 'localization/settings';

/** The entry keeps its place in the list, which is how a course keeps its held dishes. */
export default function RenameSheet({entry, edit, onClose}) {
  const [text, setText] = useState(entry);
  const isChanged = text.trim() !== entry;

  function close() {
    edit.clearError();
    onClose();
  }

  async function save() {
    if (!isChanged || (await edit.saveTyped(text, entry))) {
      close();
    }
  }

  function type(typed) {
    setText(typed);
    edit.clearError();
  }

  return (
    <Sheet
      size="small"
      title={settingsText.rename(entry)}
      hasWork={isChanged}
      footer={
        <Button large variant="accent" title={commonText.save} onPress={save} />
      }
      onClose={close}
      onSubmit={save}>
      <Field
        autoFocus
        label={settingsText.newName}
        value={text}
        error={edit.error}
        enterKeyHint="done"
        onChangeText={type}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
