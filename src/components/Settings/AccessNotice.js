import {useLayoutEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner';
import Button from 'common/Button';
import {settingsText} from 'localization/settings';
import {useFlow} from 'store/hooks';
import {requireManager} from 'store/prompts/sagas';
import {selectActingManagerId} from 'store/session/selectors';
import {managerAdmitted} from 'store/session/slice';
import {selectOnline} from 'store/sync/selectors';

/** Says what stands in the way of a change. A manager can unlock the screen for one visit. */
export default function AccessNotice() {
  const run = useFlow();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectOnline);
  const managerId = useSelector(selectActingManagerId);

  // Ends before the next screen opens, so that it does not inherit the approval.
  useLayoutEffect(() => () => dispatch(managerAdmitted(null)), [dispatch]);

  const unlock = async () => {
    const approverId = await run(requireManager, settingsText.approveUnlock);
    dispatch(managerAdmitted(approverId ?? null));
  };

  if (!isOnline) {
    return <Banner icon="cloud-off" message={settingsText.offlineNotice} />;
  }
  return managerId ? null : (
    <Banner icon="lock" tone="blue" message={settingsText.cashierNotice}>
      <Button title={settingsText.unlock} onPress={unlock} />
    </Banner>
  );
}
