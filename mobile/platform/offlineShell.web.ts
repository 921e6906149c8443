const SHELL = 'app-shell'

/** Leaves the network to the first screen's own data. */
const DELAY_MS = 1000

const root = `${window.location.origin}/app/`
const files = new Set([root])

const note = (entries: PerformanceEntryList) => entries.filter(({ name }) => name.startsWith(root)).forEach(({ name }) => files.add(name))
const observer = new PerformanceObserver((list) => note(list.getEntries()))
observer.observe({ type: 'resource', buffered: true })

/** Copies every file that the page has loaded for public/sw.js to serve, and drops those of earlier releases. */
const keepShell = async () => {
  note(observer.takeRecords())
  const cache = await caches.open(SHELL)
  const kept = (await cache.keys()).map(({ url }) => url)
  await cache.addAll([...files].filter((url) => url === root || !kept.includes(url)))
  await Promise.all(kept.filter((url) => !files.has(url)).map((url) => cache.delete(url)))
  await navigator.serviceWorker.register(`${root}sw.js`)
}

const prepare = async (loadScreens: () => Promise<void>) => {
  await loadScreens()
  // Browsers give no service worker to plain HTTP on a home network.
  if (window.isSecureContext) {
    await keepShell()
  }
}

/** Readies the app to start offline. If the network fails meanwhile, the last whole copy stays. */
export const prepareForOffline = (loadScreens: () => Promise<void>): void => {
  setTimeout(() => void prepare(loadScreens).catch(() => {}), DELAY_MS)
}
