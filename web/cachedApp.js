/*
 * A page on plain http:// has no service worker, so it lives in the browser's own cache. The
 * server lets that keep it for a year, and the page sees to its own renewal.
 */

// Until a first tap or key, loading the page again loses nothing.
let isUntouched = true;
for (const type of ['pointerdown', 'keydown']) {
  window.addEventListener(type, () => (isUntouched = false), {
    capture: true,
    once: true,
  });
}

async function fetchWhole(address, cache) {
  const response = await fetch(address, {cache});
  if (!response.ok) {
    throw new Error(`${address} answered ${response.status}`);
  }
  return response.text();
}

/** Has the cache take the server's release: first its files, and then the page that names them. */
export async function renewCachedApp() {
  const parts = Object.values(
    JSON.parse(await fetchWhole('/files.json', 'no-store')),
  );
  const start = `/${parts.find(({isEntry}) => isEntry).file}`;
  const isNewRelease = !document.querySelector(`script[src="${start}"]`);
  // Elsewhere a service worker is about to store the files.
  if (isNewRelease || !window.isSecureContext) {
    for (const {file} of parts) {
      await fetchWhole(`/${file}`);
    }
  }
  // A Wi-Fi login page would have failed above, as it is not JSON.
  await fetchWhole('/', 'reload');
  if (isNewRelease && isUntouched) {
    location.reload();
  }
}
