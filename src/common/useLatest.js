import {useLayoutEffect, useRef} from 'react';

/** A ref to the last render's value, for a listener that is set up once. */
export function useLatest(value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
