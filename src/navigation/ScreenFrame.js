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
  // A hidden screen hears nothing from the store. A new context value makes
  // each selector read it again before the screen is back in sight.
  const redux = useContext(ReactReduxContext);
  const renewed = useMemo(() => ({...redux, isInSight}), [redux, isInSight]);
  return (
    <ReactReduxContext value={renewed}>
      <InSightContext value={isInSight}>
        <Activity mode={isInSight ? 'visible' : 'hidden'}>{children}</Activity>
      </InSightContext>
    </ReactReduxContext>
  );
}
