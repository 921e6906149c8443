const { execFileSync, fork } = require('node:child_process')
const path = require('node:path')

const root = path.resolve(__dirname, '../../..')

/** Jest's `globalSetup`: starts the real backend on a throwaway database, at `process.env.TEST_SERVER_URL`. */
module.exports = async () => {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts', 'server'], { cwd: root, stdio: 'inherit' })
  const child = fork(path.join(__dirname, '../src/remote.ts'), { cwd: root, execArgv: ['--import', 'tsx'] })
  globalThis.backendProcess = child
  Object.assign(process.env, await new Promise((resolve, reject) => {
    child.once('message', resolve).once('exit', () => reject(new Error('The backend did not start.')))
  }))
}
