// Stand-ins for the packages that need a device: each maker's own, if it has one.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('react-native-encrypted-storage', () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key),
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
  };
});
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  writeFile: jest.fn(async () => {}),
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true})),
}));
jest.mock('react-native-tcp-socket', () => require('node:net'));
jest.mock('react-native-view-shot', () => ({
  __esModule: true,
  default: require('react-native').View,
  captureRef: jest.fn(async () => 'file:///caches/capture.png'),
}));
