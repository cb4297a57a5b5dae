import NetInfo from '@react-native-community/netinfo';

export const network = {
  /** Tells `onChange` whether our server can be reached. Returns a function that stops it. */
  watch(serverUrl, onChange) {
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/health`,
      reachabilityMethod: 'GET',
      reachabilityTest: async response => response.ok,
      // The system's own check asks for the internet, which a server on the LAN does not need.
      useNativeReachability: false,
    });
    const unsubscribe = NetInfo.addEventListener(({isInternetReachable}) => {
      if (typeof isInternetReachable === 'boolean') {
        onChange(isInternetReachable);
      }
    });
    return () => {
      unsubscribe();
      NetInfo.configure({reachabilityShouldRun: () => false});
    };
  },
};
