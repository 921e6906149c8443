import { settings } from '@/config/env'
import { operatorSettings } from '@/config/operator'
import { decide, read, sendIdentity } from './support/badges'
import { inDays, rentalStory } from './support/rentals'
import { eventually, useServer } from './support/server'

const server = useServer()
const newcomer = () => server.person('new', { username: undefined, usernameKey: undefined })
const isFree = async (name) => (await server.visitor.get('/users/username-available').query({ u: name }).expect(200)).body.available

it('matches usernames without regard to case or spaces', async () => {
  const ana = await newcomer()
  expect(await isFree('Ana_1')).toBe(true)
  expect((await ana.patch('/users/me', { username: ' Ana_1 ' }).expect(200)).body.username).toBe('Ana_1')
  expect(await isFree(' ANA_1')).toBe(false)
  expect((await (await newcomer()).patch('/users/me', { username: 'ana_1' }).expect(409)).body.reason).toBe('username_taken')
  expect((await ana.patch('/users/me', { username: 'another' }).expect(400)).body.fields.username).toMatch(/cannot be changed/)
})

it.each(['ab', 'a'.repeat(21), 'a b c', 'zoé', '.*'])('refuses the username %s', async (username) => {
  expect(await isFree(username)).toBe(false)
  expect((await (await newcomer()).patch('/users/me', { username }).expect(400)).body.fields.username).toMatch(/3 to 20/)
})

it('refuses a name that passes for staff', async () => {
  expect(await isFree('Support')).toBe(false)
  const { body } = await (await newcomer()).patch('/users/me', { username: 'Support' }).expect(409)
  expect(body).toMatchObject({ reason: 'username_taken', fields: { username: expect.stringMatching(/staff/) } })
})

it('shows everyone the operator’s terms and address, and takes a first username only with the terms accepted', async () => {
  expect(await read(server.visitor, '/operator')).toEqual({})
  const earlier = await server.person()
  Object.assign(operatorSettings, { TERMS_URL: 'https://example.com/terms', PRIVACY_URL: 'https://example.com/privacy' })
  settings.CONTACT_EMAIL = 'help@example.com'
  try {
    expect(await read(server.visitor, '/operator'))
      .toEqual({ termsUrl: 'https://example.com/terms', privacyUrl: 'https://example.com/privacy', contactEmail: 'help@example.com' })
    const nina = await newcomer()
    expect((await nina.patch('/users/me', { username: 'nina' }).expect(400)).body.fields).toHaveProperty('acceptTerms')
    expect((await nina.patch('/users/me', { username: 'nina', acceptTerms: true }).expect(200)).body).toHaveProperty('termsAcceptedAt')
    await earlier.patch('/users/me', { username: earlier.username, displayName: 'Still Here' }).expect(200)
    expect(await read(earlier, '/users/me')).not.toHaveProperty('termsAcceptedAt')
    expect((await earlier.patch('/users/me', { acceptTerms: true })).body).toHaveProperty('termsAcceptedAt')
  } finally {
    Object.assign(operatorSettings, { TERMS_URL: undefined, PRIVACY_URL: undefined })
  }
})

it('finds only people one has dealt with until three letters are typed', async () => {
  const { owner, renter, request } = await rentalStory(server)
  const stranger = await server.person('olaf')
  const found = async (q) => (await read(renter, `/users?q=${q}`)).items.map(({ id }) => id)
  expect(await found('o')).toEqual([])
  await request().expect(201)
  expect([await found('o'), await found('@OL'), await found('r')]).toEqual([[owner.id], [owner.id], []])
  expect(await found('ola')).toEqual([stranger.id])
})

it('counts completed rentals, the people they were with and those who are verified', async () => {
  const { owner, renter, listing, rentalAt } = await rentalStory(server)
  const recordOf = (person) => read(renter, `/users/${person.id}/track-record`)
  expect(await recordOf(owner)).toEqual({ asOwner: 0, asRenter: 0, people: 0, verifiedPeople: 0 })
  await decide(await server.person('rita', { reviewer: true }), await sendIdentity(renter), 'approve').expect(200)
  await renter.post(`/rentals/${(await rentalAt('approved')).id}/cancel`).expect(200)
  await rentalAt('closed')
  await rentalAt('closed', { startDate: inDays(20), endDate: inDays(22) })
  await rentalAt('returned', { startDate: inDays(30), endDate: inDays(32) })
  await eventually(async () => expect(await recordOf(owner)).toEqual({ asOwner: 2, asRenter: 0, people: 1, verifiedPeople: 1 }))
  expect(await recordOf(renter)).toEqual({ asOwner: 0, asRenter: 2, people: 1, verifiedPeople: 0 })
  expect((await read(renter, `/listings/${listing.id}`)).trackRecord).toEqual(await recordOf(owner))
  expect(await read(server.visitor, `/listings/${listing.id}`)).not.toHaveProperty('trackRecord')
  await owner.delete('/users/me').expect(200)
  await renter.get(`/users/${owner.id}/track-record`).expect(404)
})

it('gives a name that many want at once to one of them', async () => {
  const rivals = await Promise.all(Array.from({ length: 8 }, newcomer))
  const answers = await Promise.all(rivals.map((rival) => rival.patch('/users/me', { username: 'wanted' })))
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(409)])
})

it('finds people by prefix, in pages, showing only their public profile', async () => {
  const people = await Promise.all(['Finder', 'finder', 'FINDER'].map((name) => server.person(name)))
  const search = (query) => people[0].get('/users').query(query)
  const first = (await search({ q: '@fIn', limit: 2 }).expect(200)).body
  const second = (await search({ q: '@fIn', limit: 2, cursor: first.nextCursor }).expect(200)).body
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(people.map(({ id }) => id).sort())
  expect(second.nextCursor).toBeNull()
  expect(Object.keys(first.items[0])).toEqual(['id', 'username', 'displayName', 'identityVerified'])
  expect((await search({ q: '.*' }).expect(200)).body.items).toEqual([])
  expect((await search({ q: 'f', cursor: 'broken' }).expect(400)).body.fields).toHaveProperty('cursor')
})

it('changes only what a person may change', async () => {
  const ana = await server.person()
  const changes = {
    displayName: ' Ana \n Lima ',
    timeZone: 'Asia/Kolkata',
    language: 'fr',
    plan: 'pro',
    reviewer: true,
    identityVerified: true,
  }
  await ana.patch('/users/me', changes).expect(200)
  expect((await ana.get('/users/me')).body).toMatchObject({
    displayName: 'Ana Lima',
    timeZone: 'Asia/Kolkata',
    language: 'fr',
    plan: 'free',
    reviewer: false,
    identityVerified: false,
  })
  expect((await ana.patch('/users/me', { timeZone: 'Mars/Olympus' }).expect(400)).body.fields).toHaveProperty('timeZone')
})

test('text pasted with direction marks is kept without them', async () => {
  const [ana, ben] = await Promise.all([server.person('ana'), server.person('ben')])
  const { body } = await ana.patch('/users/me', { displayName: '\u202d+33 6 12 34 56 78 \u202c' }).expect(200)
  expect(body.displayName).toBe('+33 6 12 34 56 78')
  const found = await ana.get('/users').query({ q: `\u202a@${ben.username}\u202c\u200b` }).expect(200)
  expect(found.body.items).toMatchObject([{ id: ben.id }])
})
