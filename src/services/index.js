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
    /** `now()`: the device's own time, uncorrected. `steady()` cannot be set, but stops in sleep. */
    clock: {now: () => Date.now(), steady: () => performance.now()},
    /** `get(name)`, `set(name, text)`: the counters, where a power cut cannot undo them. */
    counterCopy,
    /** `capture(error, {area})` */
    crashReports,
    /** Its name, locale and time zone, `vibrate()`, and what a browser puts at risk. */
    device,
    /** `next()`: an id that no other device makes. */
    ids,
    /** `watch(serverUrl, onChange)`, which returns the function that stops it. */
    network,
    /** `notify(topic, payload)` and `subscribe(topic, handler)` */
    notifier: createNotifier(notice =>
      showNotification(notice).catch(crashReports.capture),
    ),
    /** `print(job)`, which rejects if the printer is not reachable. */
    printer,
    /** `get()`, `set(text)`, `clear()`: the token. */
    secrets,
    /** `file(…)`, `image(…)` and `download(url)` */
    share,
    /** `acquire(onLost)`: whether this is the only tab with the store. */
    soleInstance,
    /** `getMany`, `setMany`, `removeMany`, `getAllKeys`, each of them atomic. */
    storage,
  };
}
