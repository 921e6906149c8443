import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { promisify } from 'node:util'
import { projectFile } from '../../../backend/src/config/paths'
import { freePort, hasExited, waitUntil } from '../../../backend/src/setup/managedDatabase/mongod'

export const builtCommand = projectFile('backend/dist/bin/index.js')
const keptOutput = 200_000
const allocatorAsDeployed = { MALLOC_ARENA_MAX: '2', MALLOC_MMAP_THRESHOLD_: '131072' }

export type Settings = Record<string, string | undefined>

interface ServerOptions {
  /** The script of the `shared-loan-rental` command. */
  command?: string
  args?: string[]
  cwd?: string
}

/** Runs the built server in a process of its own, with only the given settings, and resolves once it serves. */
export const startServerProcess = async (settings: Settings, { command = builtCommand, args = [], cwd }: ServerOptions = {}) => {
  const port = settings.PORT ?? String(await freePort())
  const url = `http://127.0.0.1:${port}`
  const env = { PATH: process.env.PATH, HOME: process.env.HOME, ...allocatorAsDeployed, PORT: port, PUBLIC_URL: url, ...settings }
  // The IPC channel closes with this process, which stops the server even when a test run is killed.
  const child = spawn(process.execPath, [command, ...args], { env, cwd, stdio: ['ignore', 'pipe', 'pipe', 'ipc'] })

  let output = ''
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (chunk) => {
      output = (output + chunk).slice(-keptOutput)
    })
  }
  await waitUntil('the server to start', () => {
    if (hasExited(child)) {
      throw new Error(`The server stopped while starting:\n${output}`)
    }
    return output.includes('is running')
  })

  return {
    url,
    pid: child.pid as number,
    /** The end of what the server has printed and logged. */
    output: () => output,
    /** Runs a staff command with the server's settings, and gives what it printed. */
    staff: async (...words: string[]) => (await promisify(execFile)(process.execPath, [command, 'staff', ...words], { env, cwd })).stdout,
    /** Gives the exit code. */
    stop: async (signal: NodeJS.Signals = 'SIGTERM') => {
      if (!hasExited(child)) {
        child.kill(signal)
        await once(child, 'exit')
      }
      return child.exitCode
    },
  }
}
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>
