// Stores every file of the built app. All other requests, the API's among them, go
// straight to the network.
import {cleanupOutdatedCaches, precacheAndRoute} from 'workbox-precaching';

precacheAndRoute(self.__WB_MANIFEST);
cleanupOutdatedCaches();

// Taking over deletes the old release's files, which another open page may still need.
async function takeOverIfAlone() {
  const pages = await self.clients.matchAll({includeUncontrolled: true});
  const isAlone = pages.length <= 1;
  if (isAlone) {
    self.skipWaiting();
  }
  return isAlone;
}

self.addEventListener('message', event => {
  const [reply] = event.ports;
  event.waitUntil(takeOverIfAlone().then(answer => reply.postMessage(answer)));
});
