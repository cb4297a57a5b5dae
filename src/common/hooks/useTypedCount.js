import range from 'lodash/range.js';
import {useRef} from 'react';
import {useHardwareKeys} from './useHardwareKeys';

/**
 * Lets a keyboard set a count that has no field. A digit that would pass `max` starts afresh.
 * In a sheet, call it from a child: the sheet covers the component that draws it.
 */
export function useTypedCount({value, min, max, onChange}) {
  const last = useRef({});

  function retype(edit) {
    // A count that was set by touch meanwhile is typed over, not added to.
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
