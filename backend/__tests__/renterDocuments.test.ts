import sharp from 'sharp'
import { stampImage } from '@/services/document/stampImage'
import { decide, sendIdentity } from './support/badges'
import { pdf, upload } from './support/documents'
import { inDays, rentalStory } from './support/rentals'
import { useServer } from './support/server'

const server = useServer()
const plain = (background, width = 600, height = 400) => sharp({ create: { width, height, channels: 3, background } }).png().toBuffer()
const fileFor = async (person, { id }) => (await person.get(`/documents/${id}/file`).buffer().expect(200)).body

test('an image reaches the owner stamped with their username and the day; the renter’s own, a PDF and a proof are as sent', async () => {
  const { owner, renter, advance, request } = await rentalStory(server, { requiredDocs: ['id'] })
  const [passport, licence] = [
    await upload(renter, 'id', { bytes: await plain('white') }),
    await upload(renter, 'license', { bytes: pdf() }),
  ]
  const { body: rental } = await request({ docIds: [passport.id, licence.id] }).expect(201)
  await server.travelTo(`${inDays(1)}T12:00Z`)

  const original = await fileFor(renter, passport)
  expect((await sharp(original).stats()).channels[0].min).toBe(255)
  expect((await fileFor(owner, passport)).equals(await stampImage(original, 'image/png', `@${owner.username} · ${inDays(1)}`))).toBe(true)
  expect(await fileFor(owner, licence)).toEqual(await fileFor(renter, licence))
  const proof = { id: (await advance(rental.id, 'payment_proof')).proofIds[0] }
  expect(await fileFor(owner, proof)).toEqual(await fileFor(renter, proof))
})

test.each(['white', 'black', 'grey'])('no part of a %s image escapes the stamp, and most of it stays untouched', async (ground) => {
  const stamped = await stampImage(await plain(ground), 'image/png', '@olga · 2030-01-01')
  for (const part of [0, 1, 2, 3, 4, 5]) {
    const square = { left: part % 3 * 200, top: Math.floor(part / 3) * 200, width: 200, height: 200 }
    const pixels = await sharp(stamped).extract(square).extractChannel(0).raw().toBuffer()
    const usual = Uint8Array.from(pixels).sort()[pixels.length / 2]
    const marked = pixels.filter((value) => Math.abs(value - usual) > 10).length / pixels.length
    expect(marked).toBeGreaterThan(0.01)
    expect(marked).toBeLessThan(0.25)
  }
})

test.each([
  [1, 1],
  [20, 3000],
])('an image of %i × %i can be stamped', async (width, height) => {
  expect(await sharp(await stampImage(await plain('white', width, height), 'image/png', '@olga')).metadata()).toMatchObject({
    width,
    height,
  })
})

test('the badge stands in for an ID only where the owner accepts it, and for no other document', async () => {
  const rita = await server.person('rita', { reviewer: true })
  const { owner, renter, listing, request } = await rentalStory(server, { requiredDocs: ['id'], acceptsVerifiedIdentity: true })
  const missing = async () => (await request().expect(409)).body.details.missing
  expect(await missing()).toBe('id')
  await decide(rita, await sendIdentity(renter), 'approve').expect(200)
  await renter.post(`/rentals/${(await request().expect(201)).body.id}/cancel`).expect(200)

  await owner.patch(`/listings/${listing.id}`, { requiredDocs: ['id', 'license'] }).expect(200)
  expect(await missing()).toBe('license')
  await owner.patch(`/listings/${listing.id}`, { requiredDocs: ['id'], acceptsVerifiedIdentity: false }).expect(200)
  expect(await missing()).toBe('id')
})
