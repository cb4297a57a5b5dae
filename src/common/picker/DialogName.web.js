import {useLayoutEffect, useRef} from 'react';

/** Names the dialog around it, for a library whose modal takes no label, and hides the sheet under it. */
export default function DialogName({label}) {
  const mark = useRef();
  useLayoutEffect(() => {
    const dialog = mark.current.closest('[aria-modal]');
    const covered = [
      ...document.querySelectorAll('[aria-modal]:not([aria-hidden=true])'),
    ].find(other => other !== dialog);
    dialog.setAttribute('aria-label', label);
    covered?.setAttribute('aria-hidden', true);
    return () => covered?.removeAttribute('aria-hidden');
  }, [label]);
  return <div ref={mark} />;
}
