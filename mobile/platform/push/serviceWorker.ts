const SCOPE = '/app/push/'

/** Browsers offer service workers only over HTTPS and on localhost, and iOS offers notifications only to a home-screen app. */
export const canNotify = () => 'serviceWorker' in navigator && 'Notification' in window

/** The worker controls no page, so `serviceWorker.ready` cannot tell when it is active. */
export const startWorker = async () => {
  const registration = await navigator.serviceWorker.register(`${SCOPE}sw.js`)
  const coming = registration.active ? null : registration.installing ?? registration.waiting
  while (coming && !registration.active && coming.state !== 'redundant') {
    await new Promise((resolve) => coming.addEventListener('statechange', resolve, { once: true }))
  }
  return registration
}

/** The worker, once a registration has started it. */
export const currentWorker = async () =>
  (canNotify() ? (await navigator.serviceWorker.getRegistrations()).find(({ scope }) => scope.endsWith(SCOPE)) : undefined)

/** Hears one type of message from the worker. */
export const onWorkerMessage = (type: 'received' | 'opened', listener: (content: unknown) => void) => {
  const hear = ({ data }: MessageEvent<{ type?: string, content?: unknown }>) => data.type === type && listener(data.content)
  const workers = canNotify() ? navigator.serviceWorker : undefined
  workers?.addEventListener('message', hear)
  return () => workers?.removeEventListener('message', hear)
}
