import {useCallback} from 'react';
import {PromptsContext} from 'common/overlays/layers';
import {ConfirmContext} from 'common/overlays/useLeaveGuard';
import {useFlow} from 'store/hooks';
import {askToConfirm} from 'store/prompts/sagas';
import {lazyOverlay} from 'widgets/page/lazyView';

const Prompts = lazyOverlay(() => import('./Prompts'));
const PROMPTS = <Prompts />;

/** Lets the sheets below it ask and show the store's prompts. */
export default function PromptProvider({children}) {
  const run = useFlow();
  const confirm = useCallback(prompt => run(askToConfirm, prompt), [run]);
  return (
    <ConfirmContext value={confirm}>
      <PromptsContext value={PROMPTS}>{children}</PromptsContext>
    </ConfirmContext>
  );
}
