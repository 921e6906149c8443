import { createReadStream, createWriteStream } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { createInterface } from 'node:readline'
import { PassThrough } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { createGunzip, createGzip } from 'node:zlib'
import { mongo } from 'mongoose'
import { z } from 'zod'

// An archive is gzipped lines of Extended JSON: a header, then `[collection, document]` for each record,
// then their count, which version 1 lacks. Gzip's own checksum shows a damaged file, and the count one that was cut before it was zipped.

const { EJSON } = mongo.BSON

const header = { archive: 'shared-loan-rental', version: 2 } as const
const headerSchema = z.object({ archive: z.literal(header.archive), version: z.literal([1, header.version]) })

export type Entry = [collection: string, document: mongo.Document]

// Some versions of readline also break lines at these two characters.
const toLine = (value: unknown) =>
  `${EJSON.stringify(value, { relaxed: false }).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`

/** The file appears only once it is whole and on disk. Gives the number of entries. */
export const writeArchive = async (file: string, entries: AsyncIterable<Entry>) => {
  const partial = `${file}.partial`
  let count = 0
  async function* lines() {
    yield `${JSON.stringify(header)}\n`
    for await (const entry of entries) {
      count += 1
      yield toLine(entry)
    }
    yield `${count}\n`
  }
  try {
    await pipeline(lines(), createGzip({ level: 3 }), createWriteStream(partial, { mode: 0o600, flush: true }))
    await rename(partial, file)
    return count
  } finally {
    await rm(partial, { force: true })
  }
}

/** Throws, at the latest after the last entry, unless the archive is whole. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const input = new PassThrough()
  // A failure also destroys `input`, which is how the loop below hears of it.
  const unzipped = pipeline(createReadStream(file), createGunzip(), input)
  unzipped.catch(() => undefined)
  let version: number | undefined
  let count = 0
  let statedCount: number | undefined
  try {
    for await (const line of createInterface({ input })) {
      if (!version) {
        version = headerSchema.parse(JSON.parse(line)).version
      } else if (line.startsWith('[')) {
        count += 1
        yield EJSON.parse(line, { relaxed: false })
      } else {
        statedCount = Number(line)
      }
    }
    await unzipped
    if (statedCount !== (version === 1 ? undefined : count)) {
      throw new Error('The archive is not whole')
    }
  } finally {
    input.destroy()
  }
}
