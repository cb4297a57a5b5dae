import {useContext} from 'react';
import {PromptsContext, useIsOnTop} from './layers';
import ToastHost from './ToastHost';

/** Draws prompts and toasts while the page or sheet that holds it is on top. */
export default function Overlays() {
  const prompts = useContext(PromptsContext);
  const showsPrompts = useIsOnTop(layer => layer.hostsPrompts);
  const showsToasts = useIsOnTop();
  return (
    <>
      {showsPrompts && <PromptsContext value={null}>{prompts}</PromptsContext>}
      {showsToasts && <ToastHost />}
    </>
  );
}
