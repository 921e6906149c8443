import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto'
import { open, unlink } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { countGarbage } from '@/utils/garbage'
import { mapInSlices, slicesOf } from '@/utils/slices'

/**
 * A place outside memory for an upload that is arriving or waiting its turn. The file has no name and is
 * encrypted with a key that only this process holds, so neither a crash nor the disk keeps anything readable.
 */
export const openSpool = async () => {
  const name = path.join(tmpdir(), `upload-${randomUUID()}`)
  const file = await open(name, 'wx+', 0o600)
  await unlink(name)
  const [key, iv] = [randomBytes(32), randomBytes(16)]
  const cipher = createCipheriv('aes-256-ctr', key, iv)
  let size = 0

  return {
    append: async (chunk: Buffer) => {
      await file.appendFile(cipher.update(chunk))
      size += chunk.length
      countGarbage(chunk)
    },
    /** Reads the file into the start of `room`, decrypting in place. */
    read: async (room: Buffer) => {
      const bytes = room.subarray(0, (await file.read(room, 0, size, 0)).bytesRead)
      const decipher = createDecipheriv('aes-256-ctr', key, iv)
      await mapInSlices(slicesOf(bytes), 1, (slice) => {
        decipher.update(slice).copy(slice)
        countGarbage(slice)
      })
      return bytes
    },
    close: () => file.close(),
  }
}

export type Spool = Awaited<ReturnType<typeof openSpool>>
