import {getDeviceName} from 'react-native-device-info';
import {deviceBasics} from './deviceBasics';

export const device = {
  ...deviceBasics,
  name: () => getDeviceName(),
  askBeforeReload() {},
  storageRisks: async () => ({}),
  defaultServerUrl: null,
};
