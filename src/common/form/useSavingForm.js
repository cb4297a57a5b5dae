import has from 'lodash/has.js';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';

/** Each message goes beside its field; one that belongs to no field goes above the buttons. */
export function showFailure(form, {message, fields = {}}) {
  const own = Object.keys(fields).filter(name => has(form.getValues(), name));
  own.forEach((name, index) =>
    form.setError(name, {message: fields[name]}, {shouldFocus: index === 0}),
  );
  if (own.length === 0) {
    form.setError('root.save', {message: message ?? Object.values(fields)[0]});
  }
}

/**
 * A form whose `save(values)` resolves `{ok: true}` or `{message, fields}`.
 * `submit()` runs one save at a time, and calls `onSaved`, or the function that
 * it is given, with a result that is ok. A failure leaves what was typed.
 */
export function useSavingForm(defaultValues, save, onSaved) {
  const form = useForm({defaultValues});
  const isSaving = useRef(false);
  const [inputs] = useState(() => new Map());

  // Not the form's `setFocus`: it focuses on a timer, so fast typing would go to the old field.
  function enter(name) {
    const input = inputs.get(name);
    input.focus();
    input.select?.();
  }

  async function submit(afterwards = onSaved) {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    form.clearErrors();
    try {
      await form.handleSubmit(async values => {
        const result = await save(values);
        if (result.ok) {
          await afterwards?.(result);
        } else {
          showFailure(form, result);
        }
      })();
    } finally {
      isSaving.current = false;
    }
  }

  return {...form, inputs, enter, submit};
}
