import {useEffect, useRef, useState} from 'react';
import {toTyped} from 'domain/settings/typing';
import {useFormat} from 'store/hooks';

/**
 * The props of a `field` that saves on Enter and whenever it is left. Refused text stays
 * to be put right. `finish()` resolves with whether what the field shows is saved.
 */
export function useTypedValue({setting, edit, disabled}) {
  const format = useFormat();
  const [draft, setDraft] = useState();
  const saveOnLeaving = useRef(null);

  async function save(text) {
    saveOnLeaving.current = null;
    const isSaved = text === undefined || (await edit.saveTyped(text));
    if (isSaved) {
      setDraft(latest => (latest === text ? undefined : latest));
    }
    return isSaved;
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

  // Enter, the blur that follows it and a tap on a button beside it are one save.
  const saving = useRef(null);
  function finish() {
    if (saveOnLeaving.current || !saving.current) {
      saving.current = save(draft).finally(() => (saving.current = null));
    }
    return saving.current;
  }

  return {
    finish,
    field: {
      of: setting,
      label: setting.label,
      value: draft ?? toTyped(setting, edit.value, format),
      isInvalid: Boolean(edit.error),
      disabled,
      selectTextOnFocus: typeof edit.value === 'number',
      onChangeText: type,
      onSubmitEditing: finish,
      onBlur: () => saveOnLeaving.current && finish(),
    },
  };
}
