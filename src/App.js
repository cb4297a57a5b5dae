import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {createToaster} from 'common/overlays/toaster';
import ErrorBoundary from 'navigation/ErrorBoundary';
import {createNavigator, NavigatorContext} from 'navigation/navigator';
import Root from 'navigation/Root';
import {createServices} from 'services/index';
import {createStore} from 'store/index';

function start(services = createServices()) {
  const navigator = createNavigator();
  const store = createStore({...services, navigator, toaster: createToaster()});
  return {navigator, store};
}

/** `services` stands in for the device's own, in tests. */
export default function App({services}) {
  const [{navigator, store}, setStarted] = useState(() => start(services));
  useEffect(() => store.stop, [store]);
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <NavigatorContext value={navigator}>
          <ErrorBoundary>
            <Root onRestart={() => setStarted(start(services))} />
          </ErrorBoundary>
        </NavigatorContext>
      </SafeAreaProvider>
    </Provider>
  );
}
