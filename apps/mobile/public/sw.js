/* global BUILD */
// Keeps the web app's files, so that it opens offline. The build puts `BUILD` at the top.

const PREFIX = 'app.';
const CACHE = PREFIX + BUILD.version;
const { scope } = self.registration;
const MATCH = { ignoreSearch: true, ignoreVary: true };

/** A version is used only once all of its files are here. */
async function install() {
  const cache = await caches.open(CACHE);
  await cache.addAll([scope, ...BUILD.files.map((file) => scope + file)]);
  await self.skipWaiting();
}

/** A tab that is still open runs the version before, so that one stays too. */
async function activate() {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  const whole = [];
  for (const cacheName of older) {
    if (await caches.match(scope, { ...MATCH, cacheName })) whole.push(cacheName);
  }
  await Promise.all(
    older.filter((name) => name !== whole.at(-1)).map((name) => caches.delete(name)),
  );
  await self.clients.claim();
}

async function answer(request) {
  const wanted = request.mode === 'navigate' ? scope : request;
  return (
    (await caches.match(wanted, { ...MATCH, cacheName: CACHE })) ??
    (await caches.match(wanted, MATCH)) ??
    fetch(request)
  );
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method === 'GET' && request.url.startsWith(scope)) event.respondWith(answer(request));
});
