import {useEffect, useRef, useState} from 'react';
import {toTyped} from 'domain/settings/typing';
import {settingsText} from 'localization/settings';
import {useFormat} from 'store/hooks';
import ValueField from './ValueField';

/** Saves on Enter, and whenever the field is left. Refused text stays to be put right. */
export default function TypedEditor({setting, edit, ...field}) {
  const format = useFormat();
  const [draft, setDraft] = useState();
  const saveOnLeaving = useRef(null);

  async function save(text) {
    saveOnLeaving.current = null;
    if (text !== undefined && (await edit.saveTyped(text))) {
      setDraft(latest => (latest === text ? undefined : latest));
    }
  }

  function type(text) {
    setDraft(text);
    edit.clearError();
    saveOnLeaving.current = () => save(text);
  }

  // A field that is taken off the screen gets no blur event.
  useEffect(() => () => saveOnLeaving.current?.(), []);

  // A reset replaces refused text, but nothing replaces text that is being typed.
  useEffect(() => {
    if (!saveOnLeaving.current) {
      setDraft(undefined);
    }
  }, [edit.value]);

  return (
    <ValueField
      of={setting}
      label={setting.label}
      placeholder={setting.type === 'text' ? settingsText.notSet : undefined}
      value={draft ?? toTyped(setting, edit.value, format)}
      isInvalid={Boolean(edit.error)}
      selectTextOnFocus={typeof edit.value === 'number'}
      onChangeText={type}
      onSubmitEditing={() => save(draft)}
      onBlur={() => saveOnLeaving.current?.()}
      {...field}
    />
  );
}
