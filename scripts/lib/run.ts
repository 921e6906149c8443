import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { inProject } from './project.js'

// Expo's tools would otherwise call home.
const quietExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' }

/** Runs a shell command in the project's root and gives its output. A failure is thrown with that output. */
export const run = async (command: string, settings: Record<string, string> = {}) => {
  const env = { ...process.env, ...quietExpo, ...settings }
  const child = spawn(command, { cwd: inProject(), shell: true, env, stdio: ['ignore', 'pipe', 'pipe'] })
  const chunks: Buffer[] = []
  child.stdout.on('data', (chunk) => chunks.push(chunk))
  child.stderr.on('data', (chunk) => chunks.push(chunk))
  const [code] = await once(child, 'close')
  const output = Buffer.concat(chunks).toString()
  if (code !== 0) {
    throw new Error(`${output}\n"${command}" failed.`)
  }
  return output
}

export const secondsSince = (start: number) => `${((Date.now() - start) / 1000).toFixed(1)} s`
