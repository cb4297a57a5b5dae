import {useCallback, useEffect, useState} from 'react';
import Button from 'common/controls/Button';
import EmptyState from 'common/display/EmptyState';
import Loading from 'common/display/Loading';
import {commonText} from 'localization/common';
import {useFlow} from 'store/hooks';

/** Asks the server through `flow`, and draws `children(data, askAgain)` once it has answered. */
export default function FromServer({flow, failedTitle, children}) {
  const run = useFlow();
  const [answer, setAnswer] = useState();
  const ask = useCallback(() => run(flow).then(setAnswer), [run, flow]);
  useEffect(() => {
    ask();
  }, [ask]);

  if (!answer) {
    return <Loading />;
  }
  return answer.ok ? (
    children(answer.data, ask)
  ) : (
    <EmptyState icon="cloud-off" title={failedTitle} message={answer.message}>
      <Button title={commonText.retry} onPress={ask} />
    </EmptyState>
  );
}
