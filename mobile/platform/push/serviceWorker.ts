/** Browsers offer service workers only over HTTPS and on localhost, and iOS offers notifications only to a home-screen app. */
export const canNotify = () => 'serviceWorker' in navigator && 'Notification' in window

export const startWorker = async () => {
  await navigator.serviceWorker.register('/app/sw.js')
  return navigator.serviceWorker.ready
}

/** The worker, once a registration has started it. */
export const currentWorker = async () => (canNotify() ? navigator.serviceWorker.getRegistration('/app/') : undefined)

/** Hears one type of message from the worker. */
export const onWorkerMessage = (type: 'received' | 'opened', listener: (content: unknown) => void) => {
  const hear = ({ data }: MessageEvent<{ type?: string, content?: unknown }>) => data.type === type && listener(data.content)
  const workers = canNotify() ? navigator.serviceWorker : undefined
  workers?.addEventListener('message', hear)
  return () => workers?.removeEventListener('message', hear)
}
