import {useIsFocused} from '@react-navigation/native';
import {useLayout} from 'common/hooks/useLayout';
import {OpenDrawerContext} from 'common/layout/shellContexts';
import ErrorBoundary from './ErrorBoundary';
import KeptScreen from './KeptScreen';
import ManagerGate from './ManagerGate';
import Notices from './Notices';
import {ROUTES} from './routes';

/** Surrounds each selling screen. Out of sight, a screen does no work and cannot be reached. */
export default function ScreenFrame({route, navigation, children}) {
  const {title, kept, forManagers} = ROUTES[route.name];
  const isInSight = useIsFocused();
  const {isPhone} = useLayout();
  const screen = (
    <OpenDrawerContext value={isPhone ? navigation.openDrawer : null}>
      <Notices>
        <ErrorBoundary>
          {forManagers ? (
            <ManagerGate title={title}>{children}</ManagerGate>
          ) : (
            children
          )}
        </ErrorBoundary>
      </Notices>
    </OpenDrawerContext>
  );
  if (kept) {
    return <KeptScreen isInSight={isInSight}>{screen}</KeptScreen>;
  }
  return isInSight ? screen : null;
}
