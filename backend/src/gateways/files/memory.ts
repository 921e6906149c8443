import { Readable } from 'node:stream'
import type { FileStore } from './fileStore'

/** Keeps files in memory, for tests. */
export const memoryFiles = (): FileStore => {
  const stored = new Map<string, Buffer>()
  return {
    put: async (key, bytes) => {
      stored.set(key, bytes)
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
