import which from 'which'

/** Where the machine has the programs that run Firefox and WebKit. */
export const enginePrograms = () => ({
  firefox: which.sync('firefox-esr', { nothrow: true }) ?? which.sync('firefox', { nothrow: true }),
  webKitDriver: which.sync('WebKitWebDriver', { nothrow: true }),
  display: which.sync('xvfb-run', { nothrow: true }),
})
