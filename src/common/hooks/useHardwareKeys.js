import {useLayoutEffect} from 'react';
import {BackHandler} from 'react-native';
import useLatestCallback from 'use-latest-callback';

/**
 * A phone or tablet has one key, Android's Back, which runs `GoBack`. With no such
 * handler it closes the drawer or leads home. The browser twin hears every key.
 */
export function useHardwareKeys({GoBack}) {
  const goBack = useLatestCallback(GoBack);
  const isHandled = Boolean(GoBack);
  useLayoutEffect(() => {
    if (isHandled) {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => listener.remove();
    }
  }, [isHandled, goBack]);
}
