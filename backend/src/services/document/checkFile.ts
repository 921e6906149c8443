import { imageLimits, invalidField, MAX_IMAGE_PIXELS, Refusal, type FileType } from '@slr/contract'
import { MAX_INPUT_PIXELS, openImage } from '@/gateways/images'

/** How much of a file's start tells its type. Readers look this far for a PDF's first line. */
export const HEAD_BYTES = 1024

const signatures: [FileType, string][] = [['image/jpeg', '\xff\xd8\xff'], ['image/png', '\x89PNG\r\n\x1a\n']]
const heicSignature = /^.{4}ftyp(hei[cmsx]|hev[cmsx]|mif1|msf1)/s

/** The type of a file from its first bytes. What the sender called it only words the refusal. */
export const typeOfFile = (head: Buffer, claimsPdf: boolean) => {
  const start = head.toString('latin1', 0, HEAD_BYTES)
  if (!start) {
    throw invalidField('file', 'file_empty')
  }
  const [type] = signatures.find(([, signature]) => start.startsWith(signature)) ?? []
  if (type) {
    return type
  }
  if (start.includes('%PDF-')) {
    return 'application/pdf'
  }
  const otherwise = claimsPdf ? 'file_not_pdf' : 'unsupported_type'
  throw new Refusal('unsupported_type', heicSignature.test(start) ? 'file_heic' : otherwise, { field: 'file' })
}

/** A PDF holds objects, and its last one is followed by an end marker. */
const checkPdf = (bytes: Buffer) => {
  const lastObject = bytes.lastIndexOf(' obj')
  if (lastObject < 0) {
    throw new Refusal('unsupported_type', 'file_not_pdf', { field: 'file' })
  }
  if (bytes.lastIndexOf('%%EOF') < lastObject) {
    throw invalidField('file', 'file_pdf_truncated')
  }
  return bytes
}

const damaged = () => {
  throw invalidField('file', 'file_image_truncated')
}

/** Draws the image again, which turns it upright and leaves every piece of metadata behind. What was transparent is white, as paper. */
const redrawImage = async (bytes: Buffer, type: FileType) => {
  const { width, height, isProgressive } = await (await openImage(bytes, { limitInputPixels: false })).metadata().catch(damaged)
  if (width * height > (isProgressive ? imageLimits.progressivePixels : MAX_INPUT_PIXELS) || Math.max(width, height) > imageLimits.side) {
    throw invalidField('file', 'file_dimensions', { width, height })
  }
  const side = Math.round(Math.max(width, height) * Math.min(1, Math.sqrt(MAX_IMAGE_PIXELS / (width * height))))
  const image = (await openImage(bytes, { autoOrient: true })).resize(side, side, { fit: 'inside' }).flatten({ background: 'white' })
  // `toBuffer` would leave the picture in the decoding thread's own heap until the next full collection.
  const { data } = await (type === 'image/png' ? image.png() : image.jpeg({ quality: 86, optimiseCoding: false }))
    .toUint8Array()
    .catch(damaged)
  return Buffer.from(data.buffer, data.byteOffset, data.byteLength)
}

/** The bytes to store for a whole file, or a refusal that names what is wrong with it. */
export const checkFile = async (bytes: Buffer, type: FileType) => (type === 'application/pdf' ? checkPdf(bytes) : redrawImage(bytes, type))
