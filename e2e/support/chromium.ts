import which from 'which'

/** The machine's own Chromium. Without one, Playwright uses the one that it installs. */
export const chromiumOnPath = () =>
  process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? which.sync('chromium-browser', { nothrow: true }) ?? undefined
