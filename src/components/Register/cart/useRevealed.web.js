import {useLayoutEffect, useRef} from 'react';

/** A browser reports a layout only after its paint, so here the row scrolls itself into view. */
export function useRevealed(isSelected) {
  const ref = useRef(null);
  useLayoutEffect(() => {
    if (isSelected) {
      ref.current.scrollIntoView({block: 'nearest'});
    }
  }, [isSelected]);
  return {ref};
}
