import {useCallback, useLayoutEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useFlow} from 'store/hooks';
import {requireManager} from 'store/prompts/sagas';
import {selectActingManagerId} from 'store/session/selectors';
import {managerAdmitted} from 'store/session/slice';

/** Lets a manager's PIN, asked for under `title`, stand until the caller's screen is left. */
export function useManagerAdmission(title) {
  const run = useFlow();
  const dispatch = useDispatch();
  const isAdmitted = Boolean(useSelector(selectActingManagerId));

  const askManager = useCallback(async () => {
    dispatch(managerAdmitted((await run(requireManager, title)) ?? null));
  }, [run, dispatch, title]);

  // Before the next screen is painted, so that it never opens on this admission.
  useLayoutEffect(() => () => dispatch(managerAdmitted(null)), [dispatch]);

  return {isAdmitted, askManager};
}
