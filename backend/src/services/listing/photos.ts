import { LRUCache } from 'lru-cache'
import pLimit from 'p-limit'
import { invalidField, photoSizeSchema, Refusal, type PhotoSize } from '@slr/contract'
import { isListed } from '@slr/rules'
import { files } from '@/gateways/files'
import { openImage } from '@/gateways/images'
import { Document } from '@/models/Document'
import { readById } from '@/models/transaction'
import { isErased } from '@/services/document/attachDocuments'
import { clock } from '@/utils/clock'
import { viewListing, type Tokens } from './viewListing'

const MAX_CARD_BYTES = 39_000

/** Chat apps read only JPEG reliably, so the size that they fetch is one. */
const contentTypes = { card: 'image/webp', detail: 'image/webp', preview: 'image/jpeg' } as const satisfies Record<PhotoSize, string>

// Only photos whose turn it is are in memory.
const inTurn = pLimit(2)

const sizeKey = (key: string, size: PhotoSize) => `${key}/${size}`

/** A busy picture gives up quality, then pixels, until a list of cards loads quickly on a weak connection. */
const cardPhotoOf = async (source: Buffer) => {
  let card = source
  for (const [width, quality] of [[720, 70], [720, 45], [600, 35], [480, 25], [300, 20]] as const) {
    card = await (await openImage(source)).resize(width, width * 2 / 3).webp({ quality, effort: 2 }).toBuffer()
    if (card.length <= MAX_CARD_BYTES) {
      break
    }
  }
  return card
}

const readFile = async (key: string) => {
  const file = await files.open(key)
  if (!file) {
    throw new Refusal('not_found')
  }
  return Buffer.concat(await file.stream.toArray())
}

const makeSizes = async (key: string) => {
  const source = await readFile(key)
  const detail = await (
    await openImage(source)
  )
    .resize(1600, 1600, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 76, effort: 2 })
    .toBuffer()
  const preview = await (await openImage(source)).resize(1200, 630).flatten({ background: 'white' }).jpeg({ quality: 72 }).toBuffer()
  await files.put(sizeKey(key, 'detail'), detail)
  await files.put(sizeKey(key, 'preview'), preview)
  // Last, because having it means having all three.
  await files.put(sizeKey(key, 'card'), await cardPhotoOf(source))
}

const hasSizes = async (key: string) => {
  const card = await files.open(sizeKey(key, 'card'))
  card?.stream.destroy()
  return card !== null
}

/** Makes the sizes of each photo that lacks them. It refuses any key that is not the owner's own image. */
export const sizePhotos = async (ownerId: string, keys: string[] = []) => {
  const uploads = await Promise.all(keys.map((key) => readById(Document, key)))
  const unusable = uploads.findIndex((upload) =>
    upload?.ownerId !== ownerId || upload.kind !== 'other' || upload.contentType === 'application/pdf' || isErased(upload, clock.now()))
  if (unusable >= 0) {
    throw invalidField('photoKeys', 'listing_photo_unusable', { position: unusable + 1 })
  }
  for (const key of keys) {
    if (!await hasSizes(key)) {
      await inTurn(() => makeSizes(key))
    }
  }
}

// Everyone's first page of browse shows the same photos, and a size never changes.
const recentPhotos = new LRUCache<string, Buffer>({
  maxSize: 4_000_000,
  maxEntrySize: MAX_CARD_BYTES,
  sizeCalculation: ({ length }) => length,
})

const readSize = async (key: string) => {
  const bytes = recentPhotos.get(key) ?? await readFile(key)
  recentPhotos.set(key, bytes)
  return bytes
}

/** A photo is for whoever may open its listing. */
export const openPhoto = async (
  viewerId: string | undefined,
  { id, key, size: wanted }: Record<'id' | 'key' | 'size', string>,
  tokens: Tokens,
) => {
  const { listing, standing } = await viewListing(viewerId, id, tokens)
  const size = photoSizeSchema.safeParse(wanted).data
  if (!size || !listing.photoKeys.includes(key)) {
    throw new Refusal('not_found')
  }
  return { bytes: await readSize(sizeKey(key, size)), contentType: contentTypes[size], isPublic: isListed(standing) }
}
