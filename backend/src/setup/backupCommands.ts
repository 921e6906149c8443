import { existsSync, mkdirSync } from 'node:fs'
import path from 'node:path'
import { settings } from '@/config/env'
import { backUp } from './backup/backUp'
import { restore } from './backup/restore'
import { replaceKey } from './replaceKey'
import { keyPlace, readKeyFile } from './secretKey'
import type { StaffCommand } from './staffCommand'

// npm runs scripts in the project's root, and says in INIT_CWD where the person was.
const fromCaller = (file: string) => path.resolve(process.env.INIT_CWD ?? '', file)

const defaultFile = () => path.join(settings.DATA_DIR, 'backups', `${new Date().toISOString().slice(0, 19).replaceAll(':', '-')}.jsonl.gz`)

export const backupCommands: StaffCommand[] = [
  {
    name: 'backup',
    args: ['[FILE]'],
    needsKey: false,
    summary: 'Copy every record and file, as of one instant, to FILE or DATA_DIR/backups',
    run: async (given) => {
      const file = given ? fromCaller(given) : defaultFile()
      if (existsSync(file)) {
        throw new Error(`${file} exists already. Name a new file.`)
      }
      mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 })
      const count = await backUp(file)
      return `Saved ${count} records to ${file}.\nAlso keep ${keyPlace()}, in another place. It is not in the backup, which needs it.`
    },
  },
  {
    name: 'restore',
    args: ['FILE', '[--replace]'],
    needsKey: false,
    summary: 'Load a backup into an empty database, or with --replace over all that is there',
    run: async (...words) => {
      const [file, ...others] = words.filter((word) => word !== '--replace')
      if (!file || others.length > 0) {
        throw new Error('Usage: staff restore FILE [--replace]')
      }
      const { count, sameKey } = await restore(fromCaller(file), { replace: words.includes('--replace') })
      const keyAdvice = `\nThe backup was made with another key. First put that key in place of ${keyPlace()}, or no server will start.`
      return `Restored ${count} records. If a server is running, restart it.${sameKey ? '' : keyAdvice}`
    },
  },
  {
    name: 'replace-key',
    args: ['OLD_KEY_FILE|--lost'],
    needsKey: false,
    summary: 'With every server stopped, seal the database with a new key. --lost erases what the old one sealed.',
    run: async (old = '') => {
      await replaceKey(old === '--lost' ? undefined : readKeyFile(fromCaller(old)))
      return `The database is now sealed with ${keyPlace()}. Keep a copy of that, and make a new backup: earlier ones need the old key.`
    },
  },
]
