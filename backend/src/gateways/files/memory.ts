import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import type { FileStore } from './fileStore'

/** Keeps files in memory, for tests. */
export const memoryFiles = (): FileStore => {
  const stored = new Map<string, Buffer>()
  return {
    put: async (key, content) => {
      stored.set(key, await buffer(Readable.from(content)))
    },
    open: async (key) => {
      const bytes = stored.get(key)
      return bytes ? { stream: Readable.from(bytes), size: bytes.length } : null
    },
    remove: async (key) => {
      [...stored.keys()].filter((other) => other === key || other.startsWith(`${key}/`)).forEach((other) => stored.delete(other))
    },
  }
}
