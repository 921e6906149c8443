import { Notification } from '@/models/Notification'
import { transact } from '@/models/transaction'
import { tellPerson } from '@/services/notification/tellPerson'
import { repayingLoan, requestLoan } from './support/loans'
import { otherDevice } from './support/push'
import { rentalStory } from './support/rentals'
import { useServer } from './support/server'

const server = useServer()
const pair = (fields = {}) => Promise.all([server.person('ana'), server.person('ben', fields)])
const history = async (person, query = '') => (await person.get(`/notifications${query}`).expect(200)).body
const pending = async (person) => (await person.get('/notifications/pending').expect(200)).body
const unread = async (person) => (await person.get('/notifications/unread')).body.count
const tokensOf = async (person) => (await person.get('/users/me')).body.pushTokens

describe('the history', () => {
  it('tells the other party of each step, in their language, and pages', async () => {
    const [ana, ben] = await pair({ language: 'fr' })
    const { id: refId } = await repayingLoan(ana, ben)
    await ana.post(`/loans/${refId}/installments/0/paid`).expect(200)

    const first = await history(ben, '?limit=2')
    expect(first.items[0]).toMatchObject({
      kind: 'payment',
      refId,
      screen: 'loan',
      title: `@${ana.username} a déclaré un paiement`,
      read: false,
    })
    expect(first.items[0].body).toMatch(/^100,00/)
    const rest = await history(ben, `?cursor=${first.nextCursor}`)
    expect([...first.items, ...rest.items].map(({ type }) => type)).toEqual(['payment_marked', 'funds_received', 'loan_requested'])
    expect((await history(ana)).items.map(({ type }) => type)).toEqual(['funds_sent', 'loan_approved'])
  })

  it('keeps apart the pages that are read at once', async () => {
    const [ana, ben] = await pair()
    await repayingLoan(ana, ben)
    const { nextCursor } = await history(ben, '?limit=1')
    const asked = [[ana, ''], [ben, ''], [await server.person(), ''], [ana, '?limit=1'], [ben, `?cursor=${nextCursor}`]]
    const alone = []
    for (const [person, query] of asked) {
      alone.push(await history(person, query))
    }
    const fourTimes = (list) => Array(4).fill(list).flat()
    expect(alone.map(({ items }) => items.length)).toEqual([2, 2, 0, 1, 1])
    expect(await Promise.all(fourTimes(asked).map(([person, query]) => history(person, query)))).toEqual(fourTimes(alone))
  })

  it('follows a rental and its agreement to the end, with nothing of the protected details', async () => {
    const { owner, renter, rentalAt } = await rentalStory(server, { protectedDetails: 'Door code 4711' })
    await rentalAt('closed')
    const [owners, renters] = await Promise.all([history(owner), history(renter)])
    const steps = ({ items }) => items.map(({ kind, screen }) => `${kind} ${screen}`).reverse()
    expect(steps(owners)).toEqual(['request rental', 'agreement rental_agreement', 'payment rental', 'progress rental', 'progress rental'])
    expect(steps(renters)).toEqual([
      'approval rental',
      'agreement rental_agreement',
      'payment rental',
      'progress rental',
      'progress rental',
    ])
    expect(JSON.stringify([owners, renters])).not.toContain('Door code')
  })

  it('holds nothing from a transaction that failed', async () => {
    const ana = await server.person()
    await expect(transact(async (tx) => {
      await tellPerson(tx, { userId: ana.id, type: 'test', refId: ana.id })
      await tx.flush()
      throw new Error('undone')
    })).rejects.toThrow('undone')
    expect((await history(ana)).items).toEqual([])
  })

  it('marks by id, by transaction or all, and only one’s own', async () => {
    const [ana, ben] = await pair()
    const [{ id: first }] = [await requestLoan(ana, ben), await requestLoan(ana, ben), await requestLoan(ana, ben)]
    const ids = [(await history(ben)).items[0].id]

    await ana.post('/notifications/read', { ids }).expect(204)
    expect(await unread(ben)).toBe(3)
    await ben.post('/notifications/read', { ids })
    await ben.post('/notifications/read', { refId: first, screen: 'loan' })
    expect((await history(ben)).items.map(({ read }) => read)).toEqual([true, false, true])
    await ben.post('/notifications/read', {})
    await ben.post('/notifications/read', { ids, read: false })
    expect(await unread(ben)).toBe(1)
  })

  it('collapses a burst of chat messages until it is read', async () => {
    const [ana, ben] = await pair()
    const say = (text) =>
      transact((tx) => tellPerson(tx, { userId: ben.id, type: 'chat_message', refId: 'thread', otherId: ana.id, details: { text } }))
    for (const text of ['one', 'two', 'three']) {
      await say(text)
    }
    expect((await history(ben)).items).toMatchObject([{ title: `@${ana.username} sent you 3 messages`, body: 'three', screen: 'chat' }])
    expect(JSON.stringify(await pending(ben))).not.toContain('three')

    await ben.post('/notifications/read', {})
    await say('four')
    expect((await history(ben)).items).toHaveLength(2)
  })

  it('leaves no delivery work where there is no route to use', async () => {
    const ana = await server.person()
    await ana.post('/notifications/test').expect(202)
    expect(Object.keys(await Notification.findOne({ userId: ana.id }).lean())).not.toEqual(
      expect.arrayContaining([expect.stringMatching(/relay|web|email/)]),
    )
  })
})

describe('the background fetch', () => {
  it('brings news once to each device, discreetly, with the Inbox count', async () => {
    const [ana, ben] = await pair()
    const tablet = await otherDevice(server, ben)
    const { id: refId } = await requestLoan(ana, ben)

    const { items, badge } = await pending(ben)
    expect(badge).toBe(1)
    expect(items).toMatchObject([{ body: 'It is your turn. Tap to answer.', data: { kind: 'request', refId, screen: 'loan' } }])
    await ben.post('/notifications/shown', { ids: [items[0].data.notificationId] }).expect(204)
    expect((await pending(ben)).items).toEqual([])

    await ben.patch('/notifications/settings', { showDetails: true }).expect(200)
    expect((await pending(tablet)).items).toMatchObject([{ body: '$300.00' }])
  })

  it('leaves out a kind that is off and a muted transaction, which the history and the Inbox keep', async () => {
    const [ana, ben] = await pair()
    const { id: refId } = await requestLoan(ana, ben)
    await ben.patch('/notifications/settings', { kindsOff: ['request'] })
    expect(await pending(ben)).toEqual({ items: [], badge: 1 })

    await ben.patch('/notifications/settings', { kindsOff: [] })
    expect((await ben.put(`/notifications/mutes/${refId}`, { muted: true }).expect(200)).body.mutedRefIds).toEqual([refId])
    expect((await pending(ben)).items).toEqual([])
    expect((await history(ben)).items).toHaveLength(1)

    await ben.put(`/notifications/mutes/${refId}`, { muted: false })
    expect((await pending(ben)).items).toHaveLength(1)
    await (await server.person()).put(`/notifications/mutes/${refId}`, { muted: true }).expect(404)
  })
})

describe('settings', () => {
  it.each([
    [{ quietHours: { from: '25:00', to: '07:00' } }, 'quietHours.from'],
    [{ quietHours: { from: '07:00', to: '07:00' } }, 'quietHours.to'],
    [{ kindsOff: ['weather'] }, 'kindsOff.0'],
  ])('refuse %j beside its field', async (changes, field) => {
    const { body } = await (await server.person()).patch('/notifications/settings', changes).expect(400)
    expect(Object.keys(body.fields)).toEqual([field])
  })

  it('limit test notifications', async () => {
    const ana = await server.person()
    for (let n = 0; n < 10; n++) {
      await ana.post('/notifications/test').expect(202)
    }
    await ana.post('/notifications/test').expect(429)
  })
})

describe('a push token', () => {
  const register = (person, token) => person.post('/users/me/push-tokens', { token, platform: 'ios' }).expect(200)

  it('belongs to the account that registered it last', async () => {
    const [ana, ben] = await pair()
    await register(ana, 'shared-phone')
    expect((await register(ana, 'shared-phone')).body.pushTokens).toEqual(['shared-phone'])
    await register(ben, 'shared-phone')
    expect([await tokensOf(ana), await tokensOf(ben)]).toEqual([[], ['shared-phone']])
  })

  it('goes at sign-out, and the other devices’ stay', async () => {
    const ana = await server.person()
    const tablet = await otherDevice(server, ana)
    await register(ana, 'phone')
    await register(tablet, 'tablet')
    await ana.post('/auth/sign-out', { refreshToken: ana.refreshToken }).expect(204)
    expect(await tokensOf(tablet)).toEqual(['tablet'])
  })

  it('pushes out the oldest beyond twenty', async () => {
    const ana = await server.person()
    for (let n = 0; n <= 20; n++) {
      await register(ana, `device-${n}`)
    }
    expect(await tokensOf(ana)).toEqual(Array.from({ length: 20 }, (_, n) => `device-${n + 1}`))
  })
})
