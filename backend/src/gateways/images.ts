import type { SharpOptions } from 'sharp'

/** More than a phone's 50-megapixel photo. */
export const MAX_INPUT_PIXELS = 64_000_000

/** Opens an image for processing. The library is large, so it loads on first use, and it keeps no picture in its cache. */
export const openImage = async (bytes: Buffer, options: SharpOptions = {}) => {
  const { default: sharp } = await import('sharp')
  sharp.cache(false)
  // Pictures are worked on side by side already, and each thread within one holds buffers of its own.
  sharp.concurrency(1)
  // Many phones write JPEGs that draw a decoder's warning and are sound.
  return sharp(bytes, { failOn: 'error', limitInputPixels: MAX_INPUT_PIXELS, ...options })
}
