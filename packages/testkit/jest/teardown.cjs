const { once } = require('node:events')

/** Jest's `globalTeardown`. */
module.exports = async () => {
  globalThis.backendProcess.disconnect()
  await once(globalThis.backendProcess, 'exit')
}
