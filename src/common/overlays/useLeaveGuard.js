import {createContext, useContext} from 'react';
import {formText} from 'localization/form';

/** `confirm(prompt)`, which resolves to whether the user agreed. */
export const ConfirmContext = createContext(null);

/** Returns `guard(leave)`, which asks first if leaving would throw work away. */
export function useLeaveGuard(hasWork, prompt = formText.confirmDiscard) {
  const confirm = useContext(ConfirmContext);
  return async leave => {
    if (!hasWork || (await confirm(prompt))) {
      leave();
    }
  };
}
