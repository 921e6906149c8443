import { setImmediate } from 'node:timers/promises'

const SLICE_BYTES = 64 * 1024

/** Views of a large buffer in order, so that work on it needs no second copy. */
export const slicesOf = (bytes: Buffer) =>
  Array.from({ length: Math.ceil(bytes.length / SLICE_BYTES) }, (_, index) =>
    bytes.subarray(index * SLICE_BYTES, (index + 1) * SLICE_BYTES))

/** Maps a long list a slice at a time, so that other people's requests are served in between. */
export const mapInSlices = async <Item, Result>(items: Item[], size: number, work: (item: Item) => Result) => {
  const results: Awaited<Result>[] = []
  for (let from = 0; from < items.length; from += size) {
    await setImmediate()
    results.push(...await Promise.all(items.slice(from, from + size).map(work)))
  }
  return results
}
