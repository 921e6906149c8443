import { existsSync, mkdirSync } from 'node:fs'
import path from 'node:path'
import { settings } from '@/config/env'
import { backUp } from './backup/backUp'
import { restore } from './backup/restore'
import type { StaffCommand } from './staffCommand'

// npm runs scripts in the project's root, and says in INIT_CWD where the person was.
const fromCaller = (file: string) => path.resolve(process.env.INIT_CWD ?? '', file)

const keyPlace = () => settings.SECRET_KEY ? 'the value of SECRET_KEY' : path.join(settings.DATA_DIR, 'secret.key')

const defaultFile = () => path.join(settings.DATA_DIR, 'backups', `${new Date().toISOString().slice(0, 19).replaceAll(':', '-')}.jsonl.gz`)

export const backupCommands: StaffCommand[] = [
  {
    name: 'backup',
    args: ['[FILE]'],
    summary: 'Copy every record and file, as of one instant, to FILE or DATA_DIR/backups',
    run: async (given) => {
      const file = given ? fromCaller(given) : defaultFile()
      if (existsSync(file)) {
        throw new Error(`${file} exists already. Name a new file.`)
      }
      mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 })
      const count = await backUp(file)
      return `Saved ${count} records to ${file}.\nAlso keep ${keyPlace()}, in another place. It is not in the backup, and encrypted documents cannot be opened without it.`
    },
  },
  {
    name: 'restore',
    args: ['FILE', '[--replace]'],
    summary: 'Load a backup into an empty database, or with --replace over all that is there',
    run: async (...words) => {
      const [file, ...others] = words.filter((word) => word !== '--replace')
      if (!file || others.length > 0) {
        throw new Error('Usage: staff restore FILE [--replace]')
      }
      const { count, sameKey } = await restore(fromCaller(file), { replace: words.includes('--replace') })
      const keyAdvice = `\nThe backup was made with another key. First put that key in place of ${keyPlace()}, or encrypted documents will not open.`
      return `Restored ${count} records. If a server is running, restart it.${sameKey ? '' : keyAdvice}`
    },
  },
]
