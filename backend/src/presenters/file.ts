import { pipeline } from 'node:stream/promises'
import type { Response } from 'express'
import type { OpenFile } from '@/services/document/openDocument'

export const extensions = { 'image/jpeg': 'jpg', 'image/png': 'png', 'application/pdf': 'pdf' }

/** A reader who leaves early is no fault. */
export const isReaderGone = (error: unknown) => (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE'

/** Sends a stored file as a download that nothing caches and no browser runs. */
export const sendFile = async (res: Response, { contentType, size, stream }: OpenFile) => {
  res.set({
    'Content-Type': contentType,
    'Content-Length': String(size),
    'Content-Disposition': `attachment; filename="document.${extensions[contentType]}"`,
    'Content-Security-Policy': 'default-src \'none\'; frame-ancestors \'none\'; sandbox',
    'Cache-Control': 'no-store',
  })
  await pipeline(stream, res).catch((error: unknown) => isReaderGone(error) || Promise.reject(error))
}
