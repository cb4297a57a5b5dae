import sockets from 'react-native-tcp-socket';
import {captureDocument} from './capture';
import {createNetworkPrinter} from './networkPrinter';

export const printer = createNetworkPrinter({
  sockets,
  capture: captureDocument,
});
