import {useRef} from 'react';
import {useFlow} from 'store/hooks';

/**
 * Returns `submit(saga, ...args)`. A second tap while the flow runs does nothing, and a refusal
 * leaves the sheet open with what was entered.
 */
export function useSubmit(onDone) {
  const run = useFlow();
  const isRunning = useRef(false);
  return async (...flow) => {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    const result = await run(...flow);
    isRunning.current = Boolean(result?.ok);
    if (result?.ok) {
      onDone();
    }
    return Boolean(result?.ok);
  };
}
