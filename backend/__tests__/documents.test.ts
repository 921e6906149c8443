import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import http from 'node:http'
import { buffer } from 'node:stream/consumers'
import { crc32 } from 'node:zlib'
import sharp from 'sharp'
import { MAX_FILE_BYTES } from '@slr/contract'
import { files } from '@/gateways/files'
import { gridFsFiles } from '@/gateways/files/gridFs'
import { memoryFiles } from '@/gateways/files/memory'
import { Document } from '@/models/Document'
import { transact } from '@/models/transaction'
import { attachDocuments, detachDocuments } from '@/services/document/attachDocuments'
import { eraseDueDocuments } from '@/services/document/eraseDocuments'
import { after, DAY } from '@/utils/clock'
import { jpeg, pdf, picture, sendFile, upload } from './support/documents'
import { useServer } from './support/server'

const server = useServer()
let ana
beforeAll(async () => {
  ana = await server.person('ana')
})

const fetchFile = (id) => ana.get(`/documents/${id}/file`).responseType('blob')
const stored = async (key) => buffer((await files.open(key)).stream)
const noise = () => sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } })
const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2)
const pdfOfSize = (size) => pdf('x'.repeat(size - pdf('').length))

const pngClaiming = async (width, height) => {
  const bytes = await picture().png().toBuffer()
  bytes.writeUInt32BE(width, 16)
  bytes.writeUInt32BE(height, 20)
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29)
  return bytes
}

test('a photo is typed by its bytes, turned upright and stripped of its metadata', async () => {
  const sideways = picture(60, 40).withExif({ IFD0: { Make: 'ExampleCam' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 8/1 0/1' } })
  const bytes = await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer()
  const { body } = await sendFile(ana, bytes, { kind: 'proof' }, 'statement.pdf').expect(201)
  expect(body).toEqual({ id: expect.any(String), storageKey: body.id, kind: 'proof', contentType: 'image/jpeg' })

  const { width, height, exif, orientation } = await sharp((await fetchFile(body.id).expect(200)).body).metadata()
  expect({ width, height, exif, orientation }).toEqual({ width: 40, height: 60 })
})

test('a very large photo is scaled down, and a file of exactly 10 MB is kept whole', async () => {
  const photo = await upload(ana, 'other', { bytes: await picture(4800, 3600).jpeg().toBuffer() })
  expect(await sharp((await fetchFile(photo.id)).body).metadata()).toMatchObject({ width: 2400, height: 1800 })

  const bytes = pdfOfSize(MAX_FILE_BYTES)
  expect((await fetchFile((await upload(ana, 'id', { bytes })).id)).body.equals(bytes)).toBe(true)
})

test('dark text on a transparent page is stored on white', async () => {
  const page = sharp({ create: { width: 2480, height: 3508, channels: 4, background: '#00000000' } })
    .composite([{ input: { create: { width: 400, height: 400, channels: 3, background: '#111' } }, top: 0, left: 0 }])
  const { id } = await upload(ana, 'proof', { bytes: await page.png().toBuffer() })
  const pixels = await sharp((await fetchFile(id)).body).raw().toBuffer()
  expect([...pixels.subarray(0, 3), ...pixels.subarray(-3)]).toEqual([17, 17, 17, 255, 255, 255])
})

test.each([['a blank line', '\r\n'], ['a byte order mark', '\ufeff'], ['a 128-byte header', '\0'.repeat(128)]])(
  'a PDF that starts with %s is accepted',
  async (_, lead) => {
    const bytes = Buffer.concat([Buffer.from(lead), pdf()])
    const { id, contentType } = await upload(ana, 'proof', { bytes })
    expect(contentType).toBe('application/pdf')
    expect((await fetchFile(id)).body.equals(bytes)).toBe(true)
  },
)

test.each([
  ['one byte over 10 MB', () => pdfOfSize(MAX_FILE_BYTES + 1), 'a.pdf', 413, /over 10 MB/],
  ['a web page', () => Buffer.from('<html><script>alert(1)</script></html>'), 'a.png', 415, /Only JPEG, PNG and PDF/],
  ['a GIF', () => picture().gif().toBuffer(), 'a.jpg', 415, /Only JPEG, PNG and PDF/],
  ['a HEIC photo', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 'a.jpg', 415, /HEIC/],
  ['text named as a PDF', () => Buffer.from('Dear reviewer'), 'a.pdf', 415, /claims to be a PDF/],
  ['text with a PDF’s first line', () => Buffer.from('%PDF-1.7\nDear reviewer'), 'a.pdf', 415, /claims to be a PDF/],
  ['half a PDF', () => firstHalf(pdf()), 'a.pdf', 400, /truncated/],
  ['an empty file', () => Buffer.alloc(0), 'a.jpg', 400, /empty/],
  ['half a JPEG', async () => firstHalf(await noise().jpeg().toBuffer()), 'a.jpg', 400, /truncated/],
  ['half a PNG', async () => firstHalf(await noise().png().toBuffer()), 'a.png', 400, /truncated/],
  ['a PNG of absurd size', () => pngClaiming(90_000, 90_000), 'a.png', 400, /90000 × 90000/],
])('%s is refused with its cause, and nothing is kept', async (_, make, filename, status, cause) => {
  const before = await Document.countDocuments()
  const { body } = await sendFile(ana, await make(), { kind: 'id' }, filename).expect(status)
  expect(body.message).toMatch(cause)
  expect(await Document.countDocuments()).toBe(before)
})

test('a request with no file, two files or no kind is refused', async () => {
  const bytes = await jpeg()
  expect((await ana.post('/documents', { kind: 'proof' }).expect(400)).body.fields).toHaveProperty('file')
  expect((await sendFile(ana, bytes, { kind: 'proof' }).attach('file', bytes, 'b').expect(400)).body.fields).toHaveProperty('file')
  expect((await sendFile(ana, bytes, { kind: 'selfie' }).expect(400)).body.fields).toHaveProperty('kind')
  await sendFile(server.visitor, bytes, { kind: 'proof' }).expect(401)
})

test.each([
  [415, () => Buffer.alloc(8192, 'a')],
  [413, () => pdfOfSize(MAX_FILE_BYTES + 4096)],
])('%i is answered while the body is still arriving', async (status, make) => {
  const headers = { Authorization: `Bearer ${ana.accessToken}`, 'Content-Type': 'multipart/form-data; boundary=edge' }
  const request = http.request(`${server.url}/documents`, { method: 'POST', headers })
  request.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n')
  request.write(make())
  const [response] = await once(request, 'response')
  expect(response.statusCode).toBe(status)
  request.destroy()
})

test('a repeated upload gets the first answer', async () => {
  const bytes = await jpeg()
  const send = () => sendFile(ana, bytes, { kind: 'receipt' }).set('Idempotency-Key', 'one-receipt').expect(201)
  expect((await send()).body).toEqual((await send()).body)
  expect(await Document.countDocuments({ kind: 'receipt' })).toBe(1)
})

test('a key that was used for one file is refused for another of the same size', async () => {
  const send = (words) => sendFile(ana, pdf(words), { kind: 'proof' }).set('Idempotency-Key', 'one-proof')
  await send('Paid 100').expect(201)
  expect((await send('Paid 900')).body.reason).toBe('key_reused')
})

test.each(['id', 'license', 'ownership'])(
  'a file of kind %s is stored encrypted, and served as an inert, uncached download',
  async (kind) => {
    const bytes = pdf('Passport of Ana Example')
    const { id } = await upload(ana, kind, { bytes })
    expect((await stored(id)).toString('latin1')).not.toMatch(/%PDF|Passport/)

    const { body, headers } = await fetchFile(id).expect(200)
    expect(body).toEqual(bytes)
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-disposition': 'attachment; filename="document.pdf"',
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    })
  },
)

test('only the owner’s uploads of the right kind can be attached', async () => {
  const attach = ({ id }) =>
    transact((tx) =>
      attachDocuments(tx, { ownerId: ana.id, ids: [id], kinds: ['other'], refId: 'tent', field: 'photoKeys', purpose: 'photo' }))
  await expect(attach(await upload(await server.person('bo'), 'other'))).rejects.toThrow('file_unknown')
  await expect(attach(await upload(ana, 'id'))).rejects.toThrow('file_wrong_kind')
  await expect(attach(await upload(ana, 'other', { bytes: pdf() }))).rejects.toThrow('file_not_image')
})

test('uploads that are attached to nothing are erased, and attached ones stay', async () => {
  const [kept, removed, forgotten] = [await upload(ana, 'other'), await upload(ana, 'other'), await upload(ana, 'proof')]
  await transact((tx) =>
    attachDocuments(tx, {
      ownerId: ana.id,
      ids: [kept.id, removed.id],
      kinds: ['other'],
      refId: 'van',
      field: 'photoKeys',
      purpose: 'photo',
    }))
  await transact((tx) => detachDocuments(tx, 'van', [removed.id]))
  await fetchFile(removed.id).expect(404)
  await fetchFile(forgotten.id).expect(200)

  await server.travelTo(after(new Date(), 3 * DAY))
  await eraseDueDocuments()
  await fetchFile(kept.id).expect(200)
  expect([await files.open(removed.id), await files.open(forgotten.id)]).toEqual([null, null])
})

test.each([
  ['GridFS', gridFsFiles],
  ['memory', memoryFiles()],
])('the %s store removes a file with its sizes and nothing else', async (_, store) => {
  const keys = ['photo', 'photo/card', 'photo-2', 'photo0']
  for (const key of keys) {
    await store.put(key, Buffer.from(key))
  }
  await store.remove('photo')
  const left = await Promise.all(keys.map(async (key) => {
    const file = await store.open(key)
    return file && `${await buffer(file.stream)} ${file.size}`
  }))
  expect(left).toEqual([null, null, 'photo-2 7', 'photo0 6'])
})
