import { randomInt, randomUUID } from 'node:crypto'
import sharp from 'sharp'

/** A small picture in a colour of its own. */
export const picture = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: { r: randomInt(256), g: randomInt(256), b: randomInt(256) } } })

export const jpeg = () => picture().jpeg().toBuffer()

export const pdf = (words = randomUUID()) =>
  Buffer.from(`%PDF-1.4\n1 0 obj\n<< /Type /Catalog /Title (${words}) >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n`)

/** The request that uploads a file, for a test to check. */
export const sendFile = (person, bytes, fields, filename = 'file') =>
  person.post('/documents').field(fields).attach('file', bytes, filename)

/** Uploads a file, a JPEG unless given, and returns `{id, storageKey, kind, contentType}`. */
export const upload = async (person, kind, { bytes, ...fields } = {}) =>
  (await sendFile(person, bytes ?? (await jpeg()), { kind, ...fields }).expect(201)).body
