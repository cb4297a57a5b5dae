import {messageSW} from 'workbox-window/messageSW.js';
import {renewCachedApp} from './cachedApp.js';

const AFTER_START_MS = 1000;
const LOOK_FOR_RELEASE_EVERY_MS = 15 * 60_000;

// Undefined on plain http:// across a LAN, where the browser's cache stands in.
const {serviceWorker} = navigator;

// With no network, or in a browser that refuses the worker, the till runs as it is.
const carryOn = () => {};

async function lookForRelease() {
  await (serviceWorker?.controller
    ? (await serviceWorker.ready).update()
    : renewCachedApp());
}

/** Has the browser store the app, and each new release beside it, in the background. */
export function keepAppStored() {
  serviceWorker?.register('/serviceWorker.js').catch(carryOn);
  const look = () => lookForRelease().catch(carryOn);
  setTimeout(look, AFTER_START_MS);
  setInterval(look, LOOK_FOR_RELEASE_EVERY_MS);
}

/** Whether a newer release was waiting, in which case the page is about to load again. */
export async function switchToNewRelease() {
  const registration = await serviceWorker?.getRegistration().catch(carryOn);
  if (!registration?.waiting || !serviceWorker.controller) {
    return false;
  }
  const takenOver = new Promise(resolve =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  const isSwitching = await messageSW(registration.waiting, {type: 'takeOver'});
  if (isSwitching) {
    takenOver.then(() => location.reload());
  }
  return isSwitching;
}
