import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'

const notSource = /^(node_modules|dist|generated|coverage|ios|android|__tests__|\.(expo|cache))$|\.test\./

const filesIn = (entry: string, skipped?: RegExp): string[] => statSync(entry).isDirectory()
  ? readdirSync(entry).sort().filter((name) => !skipped?.test(name)).flatMap((name) => filesIn(path.join(entry, name), skipped))
  : [entry]

export const sourcesIn = (entry: string) => filesIn(entry, notSource)

/** Changes whenever a source file among these files and folders does. */
export const fingerprint = (entries: string[], salt: string) => {
  const hash = createHash('sha256').update(salt)
  for (const file of entries.filter(existsSync).flatMap(sourcesIn)) {
    hash.update(path.basename(file)).update(readFileSync(file))
  }
  return hash.digest('hex')
}

/** Writes a `.br` and a `.gz` beside each text file, for the server to send as they are. */
export const precompress = (folder: string) =>
  Promise.all(
    filesIn(folder)
      .filter((file) => /\.(js|css|html|json|svg|ttf|ico)$/.test(file))
      .map(async (file) => {
        const bytes = await readFile(file)
        const [brotli, gzipped] = await Promise.all([
          promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
          promisify(gzip)(bytes, { level: 9 }),
        ])
        await Promise.all([writeFile(`${file}.br`, brotli), writeFile(`${file}.gz`, gzipped)])
      }),
  )
