// Shows notifications for the web app, each once, whether a push or an open tab brings it.
const REMEMBERED = 300
const APP = new URL('..', self.registration.scope).href

let lastCheck = Promise.resolve()

/** Records a notification as shown, and says whether it was new. */
const isNew = (id) => {
  const check = lastCheck.then(async () => {
    const shown = await caches.open('shown-notifications')
    const key = `shown/${encodeURIComponent(id)}`
    if (await shown.match(key)) {
      return false
    }
    await shown.put(key, new Response())
    await Promise.all((await shown.keys()).slice(0, -REMEMBERED).map((old) => shown.delete(old)))
    return true
  })
  // A full disk must not cost a notification.
  lastCheck = check.catch(() => true)
  return lastCheck
}

const show = ({ title, body, collapseId, data }, silent = false) =>
  self.registration.showNotification(title, { body, data, silent, tag: collapseId, renotify: !silent, icon: `${APP}icon-192.png` })

const appTabs = async () =>
  (await self.clients.matchAll({ type: 'window', includeUncontrolled: true })).filter(({ url }) => url.startsWith(APP))

/** Safari ends a subscription whose pushes show nothing, so one that is not needed is shown and closed at once. */
const satisfySafari = async (message) => {
  const subscription = await self.registration.pushManager.getSubscription()
  if (subscription && new URL(subscription.endpoint).hostname.endsWith('.push.apple.com')) {
    await show({ ...message, collapseId: 'repeat' }, true)
    for (const notification of await self.registration.getNotifications({ tag: 'repeat' })) {
      notification.close()
    }
  }
}

const receivePush = async ({ badge, ...message }) => {
  self.navigator.setAppBadge?.(badge).catch(() => {})
  const fresh = await isNew(message.data.notificationId)
  const tab = (await appTabs()).find(({ visibilityState }) => visibilityState === 'visible')
  if (fresh && !tab) {
    return show(message)
  }
  if (fresh) {
    tab.postMessage({ type: 'received', content: message })
  }
  return satisfySafari(message)
}

const open = async (target) => {
  const [tab] = await appTabs()
  if (!tab) {
    return self.clients.openWindow(`${APP}?${new URLSearchParams(target)}`)
  }
  tab.postMessage({ type: 'opened', content: target })
  return tab.focus()
}

self.addEventListener('install', () => self.skipWaiting())

self.addEventListener('push', (event) => event.waitUntil(receivePush(event.data.json())))

self.addEventListener('message', (event) => {
  const { type, content } = event.data
  event.waitUntil(type === 'show' ? isNew(content.data.notificationId).then((fresh) => fresh && show(content)) : isNew(content))
})

self.addEventListener('notificationclick', (event) => {
  event.notification.close()
  event.waitUntil(open(event.notification.data))
})
