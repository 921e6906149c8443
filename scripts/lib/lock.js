import { mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { uptime } from 'node:os'
import { setTimeout as sleep } from 'node:timers/promises'
import { inProject } from './project.js'

/** @param {string} file */
const isHeld = (file) => {
  try {
    const age = Date.now() - statSync(file).mtimeMs
    const pid = Number(readFileSync(file, 'utf8'))
    return pid ? age < uptime() * 1000 && process.kill(pid, 0) : age < 1000
  } catch {
    return false
  }
}

/** @param {string} file */
const take = (file) => {
  try {
    writeFileSync(file, String(process.pid), { flag: 'wx' })
    return true
  } catch (error) {
    if (/** @type {NodeJS.ErrnoException} */ (error).code !== 'EEXIST') {
      throw error
    }
    if (!isHeld(file)) {
      rmSync(file, { force: true })
    }
    return false
  }
}

/**
 * Lets two commands that start together in one clone take turns. It guards the install, so it cannot use a package.
 * @param {string} name
 * @param {() => unknown} work
 */
export const exclusively = async (name, work) => {
  mkdirSync(inProject('.cache'), { recursive: true })
  const file = inProject(`.cache/${name}.lock`)
  while (!take(file)) {
    await sleep(200)
  }
  try {
    await work()
  } finally {
    rmSync(file, { force: true })
  }
}
