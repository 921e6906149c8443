import type { Readable, Writable } from 'node:stream'
import { finished, pipeline } from 'node:stream/promises'

export interface ZipEntry {
  name: string
  content: Readable
}

/** Writes a ZIP as fast as its reader takes it. The next entry is asked for only once the last has gone out. */
export const writeZip = async (entries: AsyncIterable<ZipEntry>, destination: Writable) => {
  const zip = new (await import('yazl')).default.ZipFile()
  const output = zip.outputStream as Readable
  const stopped = new AbortController()

  const fill = async () => {
    for await (const { name, content } of entries) {
      zip.addReadStream(content, name, { compress: !/\.(jpg|png|pdf)$/.test(name) })
      await finished(content, { signal: stopped.signal }).finally(() => content.destroy())
    }
    zip.end()
  }
  await Promise.all([
    pipeline(output, destination).finally(() => stopped.abort()),
    fill().catch((error: Error) => output.destroy(error)),
  ])
}
