import mongoose from 'mongoose'
import { newListingSchema } from '@slr/contract'
import { Erasure } from '@/models/Erasure'
import { Message } from '@/models/Message'
import { transact } from '@/models/transaction'
import { closeAccount } from '@/services/account/closeAccount'
import { finishErasures } from '@/services/account/eraseAccount'
import { sealText } from '@/models/sealedFields'
import { createSignInLink } from '@/services/auth/emailLinks'
import { sendMessage } from '@/services/chat/sendMessage'
import { createListing } from '@/services/listing/saveListing'
import { createLoan } from '@/services/loan/createLoan'
import { changeProfile } from '@/services/user/changeProfile'
import { after, HOUR } from '@/utils/clock'
import { upload } from './support/documents'
import { useIdentityProviders } from './support/identityProviders'
import { postListing } from './support/listings'
import { act, dayFromNow, loanTerms, repayingLoan, requestLoan } from './support/loans'
import { eventually, useServer } from './support/server'

const server = useServer()
const standIn = useIdentityProviders()

const read = async (person, path) => (await person.get(path).expect(200)).body

/** The names of the secrets that any record of any collection holds, stored files included. */
const scanFor = async (secrets) => {
  const { db } = mongoose.connection
  const found = new Set()
  for (const { name } of await db.listCollections().toArray()) {
    for await (const row of db.collection(name).find({}, { raw: true })) {
      Object.entries(secrets)
        .filter(([, secret]) => Buffer.from(row).includes(secret))
        .forEach(([label]) => found.add(`${label} in ${name}`))
    }
  }
  return [...found]
}

/** Each stored piece of these files as it lies in the database, encrypted or not. */
const storedBytes = async (ids) => {
  const { db } = mongoose.connection
  const files = await db.collection('files.files').find({ filename: { $in: ids } }).toArray()
  const pieces = await db.collection('files.chunks').find({ files_id: { $in: files.map(({ _id }) => _id) } }).toArray()
  return Object.fromEntries(pieces.map(({ data }, index) => [`file ${index}`, Buffer.from(data.value())]))
}

it('leaves nothing private in the whole database, and the other party’s loan whole', async () => {
  const [ana, ben, staff] = [
    await server.person('ana', { displayName: 'Ana Leaving' }),
    await server.person('ben'),
    await server.person('rita', { reviewer: true }),
  ]
  const { code } = (await staff.post('/staff/codes', { note: `For ${ana.email}` })).body
  await ana.post('/users/me/upgrade', { code }).expect(200)
  await server.visitor
    .post('/auth/apple', {
      ...(await standIn.proof('apple', { sub: 'apple-subject', email: ana.email, email_verified: true })),
      authorizationCode: 'code',
    })
    .expect(200)
  await ana.post('/users/me/push-tokens', { token: 'push-token-of-ana', platform: 'ios' }).set('Idempotency-Key', 'one').expect(200)
  await createSignInLink(ana.email)

  const listing = await postListing(ana, {
    title: 'Attic of Ana',
    protectedDetails: 'Door code of Ana',
    photoKeys: [(await upload(ana, 'other')).id],
  })
  const [identity, licence, ownership] = [
    await upload(ana, 'id'),
    await upload(ana, 'license'),
    await upload(ana, 'ownership', { refId: listing.id }),
  ]
  await ana.post('/users/me/verification', { docIds: [identity.id] }).expect(200)
  const car = await postListing(ben, { type: 'vehicle', requiredDocs: ['license'] })
  const rental = (
    await ana.post('/rentals', { listingId: car.id, startDate: dayFromNow(5), endDate: dayFromNow(7), docIds: [licence.id] }).expect(201)
  ).body

  const { id } = await repayingLoan(ana, ben)
  const proof = await upload(ana, 'proof')
  await ana.post(`/loans/${id}/installments/0/paid`, { proofIds: [proof.id] }).expect(200)
  await ben.post(`/loans/${id}/installments/0/confirm`).expect(200)
  for (const signer of [ana, ben]) {
    await signer
      .post(`/agreements/${id}/sign`, {
        typedName: 'Sam Signer',
        accepted: true,
        termsVersion: (await read(ben, `/loans/${id}`)).termsVersion,
      })
      .expect(200)
  }
  await ana.post(`/threads/${id}/messages`, { clientId: 'one', text: 'Sent it today' }).expect(201)
  await ana.post(`/threads/support-${ana.id}/messages`, { clientId: 'two', text: `Please write to ${ana.email}` }).expect(201)

  const before = {
    loan: await read(ben, `/loans/${id}`),
    events: await read(ben, `/loans/${id}/events`),
    agreement: await read(ben, `/agreements/${id}`),
  }
  const privateFiles = [identity.id, licence.id, ownership.id, ...listing.photoKeys]
  const bytes = await storedBytes(privateFiles)
  const secrets = {
    email: ana.email,
    name: 'Ana Leaving',
    push: 'push-token-of-ana',
    apple: 'apple-subject',
    title: 'Attic of Ana',
    door: sealText('Door code of Ana'),
    ...bytes,
  }
  expect(Object.keys(bytes)).toHaveLength(privateFiles.length)
  expect(new Set((await scanFor(secrets)).map((place) => place.split(' in ')[0]))).toEqual(new Set(Object.keys(secrets)))

  expect((await ana.delete('/users/me').expect(200)).body).toMatchObject({ id: ana.id, username: null, pushTokens: [] })

  await eventually(async () => expect(await scanFor(secrets)).toEqual([]))
  await eventually(async () =>
    expect(
      await mongoose.connection
        .collection('documents')
        .find({ ownerId: ana.id })
        .map(({ _id }) => _id)
        .toArray(),
    ).toEqual([proof.id]))
  await eventually(() => expect(standIn.revoked).toEqual(['grant-for-code']))

  const loan = await read(ben, `/loans/${id}`)
  expect(loan).toMatchObject({ state: 'repaying', balanceMinor: 20_000, installments: before.loan.installments })
  expect(loan.other).toMatchObject({ username: ana.username, deleted: true })
  expect(JSON.stringify(loan)).not.toContain('Ana Leaving')
  expect((await read(ben, `/loans/${id}/events`)).items).toEqual([expect.objectContaining({ type: 'party_left' }), ...before.events.items])
  expect(await read(ben, `/agreements/${id}`)).toMatchObject({ text: before.agreement.text, signatures: before.agreement.signatures })
  expect((await read(ben, `/threads/${id}/messages`)).items).toMatchObject([{ text: 'Sent it today', senderId: null }])
  await ben.get(`/documents/${proof.id}/file`).expect(200)
  await ben.get(`/documents/${licence.id}/file`).expect(404)
  await ben.get(`/listings/${listing.id}`).expect(404)
  expect((await read(ben, `/rentals/${rental.id}`)).outcome).toBe('cancelled')
  expect((await read(staff, '/staff/documents')).items).toEqual([])
})

it('ends every session, keeps the username from everyone, and frees the address', async () => {
  const [ana, ben] = [await server.person('ana'), await server.person('ben')]
  await ana.delete('/users/me').expect(200)

  await ana.get('/users/me').expect(401)
  await server.visitor.post('/auth/refresh', { refreshToken: ana.refreshToken }).expect(401)
  expect((await read(ben, `/users?q=${ana.username}`)).items).toEqual([])

  const again = (await server.visitor.post('/auth/email/verify', { token: (await createSignInLink(ana.email)).token }).expect(200)).body
  expect(again.user.id).not.toBe(ana.id)
  await server.withToken(again.accessToken).patch('/users/me', { username: ana.username }).expect(409)
})

it('cancels what has not started, and lets the lender finish a loan that has', async () => {
  const [ana, ben] = [await server.person('ana'), await server.person('ben')]
  const [live, pending] = [await repayingLoan(ana, ben), await requestLoan(ana, ben)]
  const { invite } = await requestLoan(ana, {}, { shareLink: true })
  await ana.delete('/users/me').expect(200)

  expect((await read(ben, `/loans/${pending.id}`)).state).toBe('cancelled')
  expect((await read(ben, '/inbox')).items).toEqual([])
  await ben.post(`/invites/${invite.token}/claim`).expect(404)
  expect((await ben.post(`/loans/${live.id}/forgive`).expect(200)).body.state).toBe('completed')
})

it('takes back what requests that were already under way add after the deletion', async () => {
  const [ana, ben] = [await server.person('ana'), await server.person('ben')]
  const live = await repayingLoan(ana, ben)
  const listing = {
    type: 'item',
    title: 'Drill',
    priceMinor: 500,
    currency: 'USD',
    period: 'day',
    depositMinor: 0,
    locationText: 'Lyon',
    description: '',
  }
  const fields = { ...newListingSchema.parse({ ...listing, photoKeys: ['gone'] }), photoKeys: [] }
  await ana.delete('/users/me').expect(200)

  const request = { role: 'borrower', counterpartyUsername: ben.username, ...loanTerms() }
  const { loan } = await transact((tx) => createLoan(tx, ana.user, request))
  await transact((tx) => createListing(tx, ana.id, { ...fields, protectedDetails: 'Late door code' }))
  await transact((tx) => sendMessage(tx, live.id, ana.user, { clientId: 'late', text: 'Goodbye' }))
  await transact((tx) => changeProfile(tx, ana.id, { displayName: 'Ana Late' }))
  await finishErasures()

  expect((await read(ben, `/loans/${loan._id}`)).state).toBe('cancelled')
  expect((await read(ben, `/threads/${live.id}/messages`)).items).toMatchObject([{ text: 'Goodbye', senderId: null }])
  expect(await scanFor({ door: 'Late door code', name: 'Ana Late' })).toEqual([])

  expect(await Erasure.exists({ _id: ana.id })).not.toBeNull()
  await server.travelTo(after(new Date(), HOUR))
  await finishErasures()
  expect(await Erasure.exists({ _id: ana.id })).toBeNull()
  expect((await read(ben, `/loans/${live.id}/events`)).items.filter((event) => event.type === 'party_left')).toHaveLength(1)
})

it('finishes a large deletion that a stopped server left undone', async () => {
  const [ana, ben] = [await server.person('ana'), await server.person('ben', { plan: 'pro' })]
  // Strangers get fewer requests.
  await act(ben, await act(ana, await requestLoan(ben, ana), 'approve'), 'cancel')
  for (let count = 0; count < 30; count++) {
    await requestLoan(ben, ana)
  }
  const message = { threadId: 'old', senderId: ana.id, readers: [], text: 'Hello' }
  await Message.collection.insertMany(Array.from({ length: 5000 }, (_, number) => ({ _id: `old-${number}`, number, ...message })))
  await transact((tx) => closeAccount(tx, ana.id))
  await ana.get('/users/me').expect(401)
  await finishErasures()

  expect((await read(ben, '/loans?limit=100')).items.map(({ state }) => state)).toEqual(Array(31).fill('cancelled'))
  expect(await Message.countDocuments({ threadId: 'old', senderId: null })).toBe(5000)
})

it('lets a suspended person, and one with no username yet, leave', async () => {
  await (await server.person('ana', { suspendedAt: new Date() })).delete('/users/me').expect(200)
  await (await server.person('ben', { username: undefined, usernameKey: undefined })).delete('/users/me').expect(200)
})
