import {formText} from 'localization/form';
import {useFlow} from 'store/hooks';
import {askToConfirm} from 'store/prompts/sagas';

/** Returns `guard(leave)`, which asks first if leaving would throw work away. */
export function useLeaveGuard(hasWork, prompt = formText.confirmDiscard) {
  const run = useFlow();
  return async leave => {
    if (!hasWork || (await run(askToConfirm, prompt))) {
      leave();
    }
  };
}
