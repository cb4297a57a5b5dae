import {useLayoutEffect} from 'react';
import {BackHandler} from 'react-native';
import {useLatest} from './useLatest';

/**
 * A phone or tablet has one key, Android's Back, which runs `GoBack`. With no such
 * handler it closes the drawer or leads home. The browser twin hears every key.
 */
export function useHardwareKeys({GoBack}) {
  const latest = useLatest(GoBack);
  const isHandled = Boolean(GoBack);
  useLayoutEffect(() => {
    if (isHandled) {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        latest.current();
        return true;
      });
      return () => listener.remove();
    }
  }, [isHandled, latest]);
}
