/* global self, caches */

// Keeps a whole copy of one build, so that any screen opens with no signal.
// The build fills in the id, which makes each release a new worker.
const CACHE = 'coffee-cart-__BUILD_ID__';
const PAGE = '/app/index.html';

async function saveBuild() {
  const files = await (
    await fetch('/app/files.json', { cache: 'no-cache' })
  ).json();
  const cache = await caches.open(CACHE);
  await cache.addAll(files);
}

/** The build before this one stays, for a tab that is still running it. */
async function dropOldBuilds() {
  const older = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
}

async function savedOrFetched(request) {
  const own = await caches.match(request, {
    cacheName: CACHE,
    ignoreVary: true,
  });
  return (
    own ?? (await caches.match(request, { ignoreVary: true })) ?? fetch(request)
  );
}

self.addEventListener('install', (event) => {
  event.waitUntil(saveBuild().then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) => {
  event.waitUntil(dropOldBuilds().then(() => self.clients.claim()));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!request.url.startsWith(self.registration.scope)) return;
  event.respondWith(
    savedOrFetched(request.mode === 'navigate' ? PAGE : request),
  );
});
