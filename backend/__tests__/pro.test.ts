import { proCommands } from '@/setup/proCommands'
import { listingFields, postListing } from './support/listings'
import { openSocket } from './support/push'
import { useServer } from './support/server'

const server = useServer()
let staff

beforeAll(async () => {
  staff = await server.person('staff', { reviewer: true })
})

const makeCode = async (note) => (await staff.post('/staff/codes', { note }).expect(201)).body
const upgrade = (person, code) => person.post('/users/me/upgrade', { code })
const planOf = async (person) => (await person.get('/users/me')).body.plan

it('takes a code as people type it, once', async () => {
  const [ana, ben] = [await server.person('ana'), await server.person('ben')]
  const { id, code } = await makeCode('Spring offer')
  expect(code).toMatch(/^(\w{4}-){3}\w{4}$/)

  const typed = ` ${code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l')} `
  expect((await upgrade(ana, typed).expect(200)).body.plan).toBe('pro')
  expect((await staff.get('/staff/codes')).body.items[0]).toMatchObject({
    id,
    status: 'used',
    note: 'Spring offer',
    usedBy: { username: ana.username },
  })

  const used = await upgrade(ben, code).expect(400)
  expect(used.body.fields.code).toBe('This code is wrong or was already used.')
  await upgrade(ben, 'AAAA-BBBB-CCCC-DDDD').expect(400, used.body)
  expect((await upgrade(ben, 'ABC').expect(400)).body.fields.code).toContain('16 letters and digits')
  expect(await planOf(ben)).toBe('free')
})

it('gives one code to one of several people who enter it at once', async () => {
  const people = await Promise.all(['a', 'b', 'c', 'd'].map((name) => server.person(name)))
  const { code } = await makeCode()
  await Promise.all(people.map((person) => upgrade(person, code)))
  expect((await Promise.all(people.map(planOf))).sort()).toEqual(['free', 'free', 'free', 'pro'])
})

it('tells the open app of a plan that staff grant', async () => {
  const ana = await server.person('ana')
  const line = await openSocket(server.url, ana.accessToken)
  await staff.post('/staff/pro', { username: ana.username }).expect(200)
  await line.sees({ type: 'account' })
  expect(await planOf(ana)).toBe('pro')
  line.socket.close()
})

it('does not spend a code on someone who has Pro', async () => {
  const { code } = await makeCode()
  await upgrade(await server.person('ana', { plan: 'pro' }), code).expect(409)
  await upgrade(await server.person('ben'), code).expect(200)
})

it('stops a person after ten tries, even with the right code', async () => {
  const ana = await server.person('ana')
  for (let tries = 0; tries < 10; tries++) {
    await upgrade(ana, 'AAAA-BBBB-CCCC-DDDD').expect(400)
  }
  expect((await upgrade(ana, (await makeCode()).code).expect(429)).body.reason).toBe('rate_limited')
})

it('lets staff withdraw an unused code', async () => {
  const { id, code } = await makeCode()
  expect((await staff.post(`/staff/codes/${id}/withdraw`).expect(200)).body.status).toBe('withdrawn')
  await staff.post(`/staff/codes/${id}/withdraw`).expect(409)
  await upgrade(await server.person('ana'), code).expect(400)
})

it('lets staff grant Pro, find its members page by page, and end it', async () => {
  const [one, two] = [await server.person('member1'), await server.person('member2')]
  await staff.post('/staff/pro', { username: `@${one.username.toUpperCase()}` }).expect(200)
  expect(await proCommands[0].run(two.username)).toBe(`${two.username} is on Pro.`)
  expect((await staff.post('/staff/pro', { username: 'nobody' }).expect(400)).body.fields.username).toBe('Nobody has this username.')

  const first = (await staff.get('/staff/pro?q=Member&limit=1')).body
  const second = (await staff.get(`/staff/pro?q=Member&limit=1&cursor=${first.nextCursor}`)).body
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([one.id, two.id])

  await staff.delete(`/staff/pro/${one.id}`).expect(200)
  expect([await planOf(one), await planOf(two)]).toEqual(['free', 'pro'])
})

it('deletes nothing when Pro ends, refuses only what is new, and audits it', async () => {
  const ana = await server.person('ana', { plan: 'pro' })
  await postListing(ana)
  await postListing(ana)
  await staff.delete(`/staff/pro/${ana.id}`).expect(200)

  expect((await ana.get('/listings/mine')).body.items.map(({ status }) => status)).toEqual(['active', 'active'])
  expect((await ana.post('/listings', await listingFields(ana)).expect(403)).body.reason).toBe('plan_limit')
  expect((await staff.get(`/staff/audit?userId=${ana.id}`)).body.items).toMatchObject([{ action: 'pro_ended', actor: { id: staff.id } }])
})

it('keeps codes and plans from everyone but staff', async () => {
  const ana = await server.person('ana')
  await ana.get('/staff/codes').expect(403)
  await ana.post('/staff/codes', {}).expect(403)
  await ana.post('/staff/pro', { username: ana.username }).expect(403)
  await ana.delete(`/staff/pro/${staff.id}`).expect(403)
  await ana.patch('/users/me', { plan: 'pro' })
  expect(await planOf(ana)).toBe('free')
})
