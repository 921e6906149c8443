import { createReadStream, createWriteStream } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { createInterface } from 'node:readline'
import { PassThrough } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { createGunzip, createGzip } from 'node:zlib'
import { mongo } from 'mongoose'
import { z } from 'zod'

// An archive is gzipped lines of Extended JSON: a header, then `[collection, document]` for each record.
// Gzip's own checksum and length show a damaged or cut-off file.

const { EJSON } = mongo.BSON

const header = { archive: 'shared-loan-rental', version: 1 } as const
const headerSchema = z.object({ archive: z.literal(header.archive), version: z.literal(header.version) })

export type Entry = [collection: string, document: mongo.Document]

// Some versions of readline also break lines at these two characters.
const toLine = (value: unknown) =>
  `${EJSON.stringify(value, { relaxed: false }).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`

async function* toLines(entries: AsyncIterable<Entry>) {
  yield `${JSON.stringify(header)}\n`
  for await (const entry of entries) {
    yield toLine(entry)
  }
}

/** The file appears only once it is whole and on disk. */
export const writeArchive = async (file: string, entries: AsyncIterable<Entry>) => {
  const partial = `${file}.partial`
  try {
    await pipeline(toLines(entries), createGzip({ level: 3 }), createWriteStream(partial, { mode: 0o600, flush: true }))
    await rename(partial, file)
  } finally {
    await rm(partial, { force: true })
  }
}

export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const input = new PassThrough()
  // A failure also destroys `input`, which is how the loop below hears of it.
  pipeline(createReadStream(file), createGunzip(), input).catch(() => undefined)
  let hasHeader = false
  try {
    for await (const line of createInterface({ input })) {
      if (hasHeader) {
        yield EJSON.parse(line, { relaxed: false })
      } else {
        hasHeader = Boolean(headerSchema.parse(JSON.parse(line)))
      }
    }
  } finally {
    input.destroy()
  }
}
