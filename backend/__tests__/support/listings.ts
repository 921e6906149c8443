import sharp from 'sharp'

export const plainPicture = (width = 90, height = 60) =>
  sharp({ create: { width, height, channels: 3, background: '#4a90d9' } })
    .jpeg()
    .toBuffer()

export const uploadFile = async (person, { kind = 'other', file = undefined } = {}) =>
  (await person.post('/documents').field('kind', kind).attach('file', file ?? await plainPicture(), 'file.jpg').expect(201)).body.storageKey

export const listingFields = async (person, fields = {}) => ({
  type: 'place',
  title: 'Garden studio',
  description: 'Quiet, with its own door.',
  priceMinor: 5000,
  currency: 'EUR',
  period: 'day',
  depositMinor: 10_000,
  locationText: 'Lyon',
  protectedDetails: '4 Hidden Lane, door code 4821',
  photoKeys: fields.photoKeys ?? [await uploadFile(person)],
  ...fields,
})

/** Posts a listing through the API, and gives it back as its owner sees it. */
export const postListing = async (person, fields = {}) =>
  (await person.post('/listings', await listingFields(person, fields)).expect(201)).body
