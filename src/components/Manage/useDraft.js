import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';
import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'react-redux';
import {draftKept, draftResumed} from 'store/admin/slice';
import {selectStaff} from 'store/session/selectors';

/** Keeps what was typed, except a PIN, when the till locks, and puts `typed` back afterwards. */
export function useDraft(form, {typed, ...editing}) {
  const store = useStore();

  const resume = useEffectEvent(() => {
    if (typed) {
      form.reset(values => ({...values, ...typed}), {keepDefaultValues: true});
      store.dispatch(draftResumed());
    }
  });

  const keepIfLocked = useEffectEvent(() => {
    const {defaultValues} = form.formState;
    const isTyped = (value, name) =>
      name !== 'pin' && !isEqual(value, defaultValues[name]);
    if (!selectStaff(store.getState())) {
      store.dispatch(
        draftKept({...editing, typed: pickBy(form.getValues(), isTyped)}),
      );
    }
  });

  useEffect(() => {
    resume();
    return () => keepIfLocked();
  }, []);
}
