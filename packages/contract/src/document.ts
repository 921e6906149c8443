import { z } from 'zod'
import { idSchema } from './common'
import { endpoint } from './endpoint'

export const MAX_FILE_BYTES = 10 * 1024 * 1024

/** The most that is stored of a picture: 2400 × 1800, or an A4 page at about 200 dots an inch. */
export const MAX_IMAGE_PIXELS = 4_320_000
/** The largest picture of any kind that the server takes. A progressive or interlaced one must be held whole while it is decoded. */
export const imageLimits = { progressivePixels: 25_000_000, side: 20_000 }

export const documentKindSchema = z.enum(['proof', 'receipt', 'id', 'license', 'ownership', 'other'])
export type DocumentKind = z.infer<typeof documentKindSchema>

export const fileTypes = ['image/jpeg', 'image/png', 'application/pdf'] as const
export type FileType = (typeof fileTypes)[number]

/** Enough of a document to draw its tile and fetch its file. */
export const attachmentSchema = z
  .object({ id: idSchema, kind: documentKindSchema, contentType: z.enum(fileTypes) })
  .meta({ id: 'Attachment' })
export type Attachment = z.infer<typeof attachmentSchema>

export const uploadSchema = attachmentSchema.extend({ storageKey: z.string() }).meta({ id: 'Upload' })
export type Upload = z.infer<typeof uploadSchema>

export const documentApi = {
  upload: endpoint({
    method: 'post',
    path: '/documents',
    access: 'account',
    summary: 'Upload a JPEG, PNG or PDF of up to 10 MB',
    upload: true,
    body: z.object({ kind: documentKindSchema, refId: idSchema.optional() }),
    response: uploadSchema,
    status: 201,
  }),
  file: endpoint({
    method: 'get',
    path: '/documents/:id/file',
    access: 'account',
    summary: 'Fetch a document’s file',
    produces: fileTypes,
  }),
}
