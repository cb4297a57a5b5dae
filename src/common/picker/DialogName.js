import {useLayoutEffect, useRef} from 'react';

/** In a browser, labels the library's modal around it, and hides the sheet below from screen readers. */
export default function DialogName({label}) {
  const mark = useRef();
  useLayoutEffect(() => {
    const dialog = mark.current.closest('[aria-modal]');
    const covered = [
      ...dialog.ownerDocument.querySelectorAll(
        '[aria-modal]:not([aria-hidden=true])',
      ),
    ].find(other => other !== dialog);
    dialog.setAttribute('aria-label', label);
    covered?.setAttribute('aria-hidden', true);
    return () => covered?.removeAttribute('aria-hidden');
  }, [label]);
  return <div ref={mark} />;
}
