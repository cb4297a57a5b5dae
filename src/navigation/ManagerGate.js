import {useCallback, useEffect, useLayoutEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import ManagersOnly from 'common/ManagersOnly';
import {navigationText} from 'localization/navigation';
import {useFlow} from 'store/hooks';
import {requireManager} from 'store/prompts/sagas';
import {selectActingManagerId} from 'store/session/selectors';
import {managerAdmitted} from 'store/session/slice';

/** Lets in a manager, or a cashier on a manager's PIN until they leave the screen. */
export default function ManagerGate({name, children}) {
  const run = useFlow();
  const dispatch = useDispatch();
  const managerId = useSelector(selectActingManagerId);
  const title = navigationText.screens[name];

  const askManager = useCallback(async () => {
    const id = await run(requireManager, navigationText.openAsManager(title));
    dispatch(managerAdmitted(id ?? null));
  }, [run, dispatch, title]);

  useEffect(() => {
    askManager();
  }, [askManager]);
  // Before the next screen is painted, so that it never opens on this admission.
  useLayoutEffect(() => () => dispatch(managerAdmitted(null)), [dispatch]);

  return managerId ? (
    children
  ) : (
    <ManagersOnly title={title} onAskManager={askManager} />
  );
}
