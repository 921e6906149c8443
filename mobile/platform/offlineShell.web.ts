import MaterialIcons from '@expo/vector-icons/MaterialIcons'

const SHELL = 'app-shell'

const root = `${window.location.origin}/app/`
const files = new Set([root, ...Array.from(document.querySelectorAll('link'), ({ href }) => href)])

const note = (entries: PerformanceEntryList) => entries.filter(({ name }) => name.startsWith(root)).forEach(({ name }) => files.add(name))
const observer = new PerformanceObserver((list) => note(list.getEntries()))
observer.observe({ type: 'resource', buffered: true })

/**
 * Copies every file that the page has loaded for public/sw.js to serve, and drops the code of earlier releases.
 * If the network fails meanwhile, the last whole copy stays.
 */
export const keepShell = async (): Promise<void> => {
  // Browsers give no service worker to plain HTTP on a home network.
  if (!window.isSecureContext) {
    return
  }
  await MaterialIcons.loadFont()
  note(observer.takeRecords())
  const cache = await caches.open(SHELL)
  const kept = (await cache.keys()).map(({ url }) => url)
  await cache.addAll([...files].filter((url) => url === root || !kept.includes(url)))
  await Promise.all(kept.filter((url) => url.endsWith('.js') && !files.has(url)).map((url) => cache.delete(url)))
  await navigator.serviceWorker.register(`${root}sw.js`)
}
