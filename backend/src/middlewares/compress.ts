import { promisify } from 'node:util'
import { constants } from 'node:zlib'
import compression from 'compression'

/** Below this many bytes, compressing costs more than it saves. */
export const COMPRESS_FROM = 4096

// Setting up Brotli's default window and tables costs more than the rest of a request. These give about a tenth more bytes.
const quickly = { [constants.BROTLI_PARAM_QUALITY]: 1, [constants.BROTLI_PARAM_LGWIN]: 16 }

export const compress = compression({ threshold: COMPRESS_FROM, brotli: { params: quickly } })

/** Compresses this one answer. Most are too small for it, and are spared the hooks. */
export const compressAnswer = promisify(compress)
