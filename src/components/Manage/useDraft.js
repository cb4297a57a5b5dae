import cloneDeep from 'lodash/cloneDeep.js';
import omit from 'lodash/omit.js';
import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'react-redux';
import {changedFields} from 'domain/catalogue/edits';
import {draftKept, draftResumed} from 'store/admin/slice';
import {selectStaff} from 'store/session/selectors';

/** Keeps what was typed, except a PIN, when the till locks, and puts that `draft` back afterwards. */
export function useDraft(form, {draft, ...editing}) {
  const store = useStore();

  const resume = useEffectEvent(() => {
    if (draft) {
      form.reset(values => ({...values, ...draft.typed}), {
        keepDefaultValues: true,
      });
      store.dispatch(draftResumed());
    }
  });

  const keepIfLocked = useEffectEvent(() => {
    if (!selectStaff(store.getState())) {
      const startValues = cloneDeep(form.formState.defaultValues);
      const typed = omit(changedFields(startValues, form.getValues()), 'pin');
      store.dispatch(draftKept({...editing, draft: {startValues, typed}}));
    }
  });

  useEffect(() => {
    resume();
    return () => keepIfLocked();
  }, []);
}
