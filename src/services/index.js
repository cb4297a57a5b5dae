import {counterCopy} from './counterCopy';
import {createCrashReports} from './crashReports';
import {device} from './device';
import {ids} from './ids';
import {network} from './network';
import {showNotification} from './notification';
import {createNotifier} from './notifier';
import {printer} from './printing/printer';
import {secrets} from './secrets';
import {share} from './share';
import {soleInstance} from './soleInstance';
import {storage} from './storage';

/** Everything that sagas need from the device. They get it with `getContext(name)`. */
export function createServices() {
  const crashReports = createCrashReports();
  return {
    clock: {now: () => Date.now()},
    counterCopy,
    crashReports,
    device,
    ids,
    network,
    notifier: createNotifier(notice =>
      showNotification(notice).catch(crashReports.capture),
    ),
    printer,
    secrets,
    share,
    soleInstance,
    storage,
  };
}
