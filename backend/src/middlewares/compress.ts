import { promisify } from 'node:util'
import compression from 'compression'

/** Below this many bytes, compressing costs more than it saves. */
export const COMPRESS_FROM = 4096

export const compress = compression({ threshold: COMPRESS_FROM })

/** Compresses this one answer. Most are too small for it, and are spared the hooks. */
export const compressAnswer = promisify(compress)
