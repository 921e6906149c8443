import { setFlagsFromString } from 'node:v8'
import { runInNewContext } from 'node:vm'

const EVERY_BYTES = 2 * 1024 * 1024

setFlagsFromString('--expose-gc')
const collect: (options: { type: 'minor' }) => void = runInNewContext('gc')

let spent = 0

/**
 * Counts a short-lived buffer, and runs a quick young-generation collection every few megabytes.
 * V8 would let many more gather first, and the C heap keeps whatever size it has reached.
 */
export const countGarbage = ({ length }: { length: number }) => {
  spent += length
  if (spent >= EVERY_BYTES) {
    spent = 0
    collect({ type: 'minor' })
  }
}
