import {useContext} from 'react';
import {PromptsContext, useIsOnTop} from './layers';

/** Draws prompts while the page or sheet that holds it is on top. */
export default function PromptPlace() {
  const prompts = useContext(PromptsContext);
  const isOnTop = useIsOnTop(layer => layer.hostsPrompts);
  return isOnTop && <PromptsContext value={null}>{prompts}</PromptsContext>;
}
