import {adminReducer} from './admin/slice';
import {attentionReducer} from './attention/slice';
import {clockReducer} from './clock/slice';
import {historyReducer} from './history/slice';
import {watchSettling} from './payment/sagas';
import {paymentReducer} from './payment/slice';
import {watchLateTickets} from './printing/lateTickets';
import {watchPrintQueue} from './printing/queue';
import {watchAutoPrint} from './printing/sagas';
import {printJobsReducer} from './printing/slice';
import {promptReducer} from './prompts/slice';
import {recordsReducer} from './records/slice';
import {watchRegister} from './register/sagas';
import {registerReducer} from './register/slice';
import {watchSession} from './session/sagas';
import {sessionReducer} from './session/slice';
import {watchDeviceName} from './settings/deviceName';
import {settingDefaultsReducer} from './settings/slice';
import {staffReducer} from './staff/slice';
import {watchSync} from './sync/sagas';
import {syncReducer} from './sync/slice';

export const REDUCERS = {
  session: sessionReducer,
  records: recordsReducer,
  sync: syncReducer,
  clock: clockReducer,
  prompt: promptReducer,
  printJobs: printJobsReducer,
  staff: staffReducer,
  admin: adminReducer,
  register: registerReducer,
  payment: paymentReducer,
  history: historyReducer,
  attention: attentionReducer,
  settingDefaults: settingDefaultsReducer,
};

// The session starts the app, so it comes after those that listen to it.
export const WATCHERS = [
  watchRegister,
  watchSettling,
  watchDeviceName,
  watchPrintQueue,
  watchLateTickets,
  watchAutoPrint,
  watchSync,
  watchSession,
];
