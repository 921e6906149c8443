// Lets the web app start with no network, from the copy that platform/offlineShell.web.ts keeps. It never touches the API.
const SHELL = 'app-shell'

self.addEventListener('install', () => self.skipWaiting())

self.addEventListener('fetch', (event) => {
  const { request } = event
  if (!request.url.startsWith(self.registration.scope)) {
    return
  }
  const copy = () =>
    caches.match(request.mode === 'navigate' ? self.registration.scope : request.url, { cacheName: SHELL, ignoreVary: true })
  event.respondWith(
    fetch(request).then(
      // A proxy answers 502 while the server is away.
      async (response) => (response.ok ? response : ((await copy()) ?? response)),
      async () => (await copy()) ?? Response.error(),
    ),
  )
})
