import {Activity, useContext, useMemo} from 'react';
import {ReactReduxContext} from 'react-redux';
import {useIsFocused} from '@react-navigation/native';
import {InSightContext, OpenDrawerContext} from 'common/shellContexts';
import {useLayout} from 'common/useLayout';
import ErrorBoundary from './ErrorBoundary';
import ManagerGate from './ManagerGate';
import Notices from './Notices';
import {ROUTES} from './routes';

/** Surrounds each selling screen. Out of sight, a screen does no work and cannot be reached. */
export default function ScreenFrame({route, navigation, children}) {
  const {kept, forManagers} = ROUTES[route.name];
  const isInSight = useIsFocused();
  const {isPhone} = useLayout();
  const screen = (
    <OpenDrawerContext value={isPhone ? navigation.openDrawer : null}>
      <Notices>
        <ErrorBoundary>
          {forManagers ? (
            <ManagerGate name={route.name}>{children}</ManagerGate>
          ) : (
            children
          )}
        </ErrorBoundary>
      </Notices>
    </OpenDrawerContext>
  );
  if (kept) {
    return <Kept isInSight={isInSight}>{screen}</Kept>;
  }
  return isInSight ? screen : null;
}

function Kept({isInSight, children}) {
  // A hidden screen hears nothing from the store, and React does not note what
  // it drew meanwhile. A new store object makes each selector start afresh.
  const redux = useContext(ReactReduxContext);
  const renewed = useMemo(
    () => ({
      ...redux,
      store: {...redux.store, getState: () => redux.store.getState()},
      isInSight,
    }),
    [redux, isInSight],
  );
  return (
    <ReactReduxContext value={renewed}>
      <InSightContext value={isInSight}>
        <Activity mode={isInSight ? 'visible' : 'hidden'}>{children}</Activity>
      </InSightContext>
    </ReactReduxContext>
  );
}
