import type { Readable } from 'node:stream'

/** Where the bytes of uploads are kept. */
export interface FileStore {
  put: (key: string, content: Buffer | Readable) => Promise<void>
  open: (key: string) => Promise<{ stream: Readable, size: number } | null>
  /** Removes the file and every file whose key starts with `key/`. */
  remove: (key: string) => Promise<void>
}
