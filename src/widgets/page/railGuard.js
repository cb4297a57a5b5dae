import {useEffect} from 'react';
import {useNavigation} from '@react-navigation/native';

const LEAVING = 'leavingByRail';

/** Runs `leave` at once, or hands it to the guard of the screen in sight. */
export function leaveByRail(navigation, leave) {
  const {routes, index} = navigation.getState();
  const {defaultPrevented} = navigation.emit({
    type: LEAVING,
    target: routes[index].key,
    data: {leave},
    canPreventDefault: true,
  });
  if (!defaultPrevented) {
    leave();
  }
}

/** Puts a `guard` of useLeaveGuard between the rail and the caller's screen. */
export function useRailGuard(guard) {
  const navigation = useNavigation();
  useEffect(() =>
    navigation.addListener(LEAVING, event => {
      event.preventDefault();
      guard(event.data.leave);
    }),
  );
}
