// Keeps one whole build of the web app, so that it loads with no connection. It never touches /api.

const CACHE = 'errand-app-1';
const SHELL = '/';
const SLOW_NETWORK_MS = 4000;
const BUILD_FILE = /^\/(_expo|assets)\//;
// A build's files have a hash in their names, and each is named in the shell or in one of its scripts.
const BUILD_FILE_MENTION = /\/(?:_expo|assets)\/[\w@%./+()[\]-]*[0-9a-f]{32}[\w@]*\.\w+/g;

const cached = (path) => caches.match(path, { cacheName: CACHE, ignoreVary: true });

async function keepFilesNamedIn(text, cache, kept) {
  const urls = (text.match(BUILD_FILE_MENTION) ?? []).map((path) => new URL(path, self.location).href);
  await Promise.all(
    urls.map(async (url) => {
      if (kept.has(url)) return;
      kept.add(url);
      if (!(await cached(url))) {
        const response = await fetch(url);
        // A picture for another screen density may be named and not exported.
        if (response.status === 404 && !url.endsWith('.js')) return;
        if (!response.ok) throw new Error(`${url} answered ${response.status}`);
        await cache.put(url, response);
      }
      if (url.endsWith('.js')) await keepFilesNamedIn(await (await cached(url)).text(), cache, kept);
    }),
  );
}

/** The shell is stored last, so the one in the cache always has all of its files. */
async function keepCurrentBuild() {
  const shell = await fetch(SHELL, { cache: 'no-cache' });
  const html = await shell.clone().text();
  if (!shell.ok || html.search(BUILD_FILE_MENTION) < 0) throw new Error('The app is not being served');
  if (html === (await (await cached(SHELL))?.text())) return;

  const cache = await caches.open(CACHE);
  const kept = new Set([new URL(SHELL, self.location).href]);
  await keepFilesNamedIn(html, cache, kept);
  await cache.put(SHELL, shell);
  const outdated = (await cache.keys()).filter(({ url }) => !kept.has(url));
  await Promise.all(outdated.map((request) => cache.delete(request)));
}

/** The network comes first, so a new build shows on the next load. */
async function openPage(request) {
  const shell = await cached(SHELL);
  if (!shell) return fetch(request);
  const fresh = fetch(request).then(
    (response) => (response.status >= 500 ? shell : response),
    () => shell,
  );
  return Promise.race([fresh, new Promise((resolve) => setTimeout(resolve, SLOW_NETWORK_MS, shell))]);
}

self.addEventListener('install', (event) =>
  event.waitUntil(keepCurrentBuild().then(() => self.skipWaiting())),
);
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || /^\/api(\/|$)/.test(pathname)) return;
  if (BUILD_FILE.test(pathname)) event.respondWith(cached(pathname).then((file) => file ?? fetch(request)));
  else if (request.mode === 'navigate') {
    event.respondWith(openPage(request));
    event.waitUntil(keepCurrentBuild().catch(() => undefined));
  }
});
