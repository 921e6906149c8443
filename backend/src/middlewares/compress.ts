import { promisify } from 'node:util'
import { constants } from 'node:zlib'
import compression from 'compression'

/** Below this many bytes, compressing costs more than it saves. */
export const COMPRESS_FROM = 4096

// Brotli's default window and tables are made for files, and are slow to set up for each answer.
export const quickly = { [constants.BROTLI_PARAM_QUALITY]: 1, [constants.BROTLI_PARAM_LGWIN]: 16 }

export const compress = compression({ threshold: COMPRESS_FROM, brotli: { params: quickly } })

/** Compresses this one answer. Most are too small for it, and are spared the hooks. */
export const compressAnswer = promisify(compress)
