import range from 'lodash/range.js';
import {useRef} from 'react';
import {useHardwareKeys} from './useHardwareKeys';

/**
 * Lets a keyboard type a count that has no text field. A digit that would exceed `max` starts a new
 * number. Call it from inside a sheet's content, as only the top layer hears keys.
 */
export function useTypedCount({value, min, max, onChange}) {
  const last = useRef({});

  function retype(edit) {
    // If a tap has changed the count since the last key, start a new number.
    const typed = edit(last.current.value === value ? last.current.typed : 0);
    const fits = typed >= min && typed <= max;
    last.current = {typed, value: fits ? typed : value};
    if (fits) {
      onChange(typed);
    }
  }

  const append = digit => () =>
    retype(typed => (typed * 10 + digit <= max ? typed * 10 + digit : digit));

  useHardwareKeys({
    ...Object.fromEntries(range(10).map(digit => [digit, append(digit)])),
    Backspace: () => retype(typed => Math.floor(typed / 10)),
  });
}
