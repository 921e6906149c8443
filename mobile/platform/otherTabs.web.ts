import debounce from 'lodash.debounce'

/** A restore writes many keys in a burst. */
const SETTLE_MS = 100

// AsyncStorage keeps its keys in localStorage as they are. Clearing it gives no key.
export const watchOtherTabs = (prefix: string, hear: () => void) => {
  const hearOnce = debounce(hear, SETTLE_MS)
  window.addEventListener('storage', ({ key }) => (key ?? prefix).startsWith(prefix) && hearOnce())
}
