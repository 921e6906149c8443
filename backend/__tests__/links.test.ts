import { createHash } from 'node:crypto'
import { addDays, readLink } from '@slr/rules'
import { appLinkSettings } from '@/config/appLinks'
import { postListing, uploadFile } from './support/listings'
import { useServer } from './support/server'

const server = useServer()
const DAY = 86_400_000
const today = new Date().toISOString().slice(0, 10)

const loanLink = async (creator) => (await creator.post('/loans', {
  role: 'borrower',
  shareLink: true,
  amountMinor: 30_000,
  currency: 'USD',
  startDate: today,
  dueDate: addDays(today, 77),
  lateFeeMinor: 1234,
  graceDays: 2,
}).expect(201)).body

const claim = (person, { token }) => person.post(`/invites/${token}/claim`)
const page = (path) => server.visitor.get(path)
const meta = (text, name) => new RegExp(`property="og:${name}" content="([^"]*)"`).exec(text)?.[1]

describe('a loan’s link', () => {
  test('previews the username and the amount, and no visit spends it', async () => {
    const [ana, ben] = await Promise.all([server.person('ana', { displayName: 'Anastasia Example' }), server.person('ben')])
    const loan = await loanLink(ana)
    const { token } = loan.invite
    await ben.get(`/i/${token}`).expect(200)
    const { text, headers } = await page(`/i/${token}`).expect(200)

    expect(meta(text, 'title')).toBe(`@${ana.username} asks to borrow $300.00`)
    for (const secret of ['Anastasia', ana.email, '12.34', addDays(today, 77), loan.id, '<script']) {
      expect(text).not.toContain(secret)
    }
    expect(text).toContain(`href="sharedloanrental://i/${token}"`)
    expect(text).toContain(`href="/app/i/${token}"`)
    expect(readLink(/class="code"[^>]*>([^<]+)/.exec(text)[1])).toEqual({ kind: 'invite', token })
    expect(headers).toMatchObject({ 'referrer-policy': 'no-referrer', 'x-robots-tag': 'noindex, nofollow', 'cache-control': 'no-store' })
    const styleHash = createHash('sha256').update(/<style>(.*)<\/style>/s.exec(text)[1]).digest('base64')
    expect(headers['content-security-policy']).toContain(`default-src 'none'; style-src 'sha256-${styleHash}'`)
    expect((await page(`/i/${token}`).set('Accept-Language', 'fr-CA')).text).toContain('demande à emprunter')

    expect((await claim(ben, loan.invite).expect(200)).body).toEqual({ kind: 'loan', refId: loan.id })
    expect((await ana.get(`/loans/${loan.id}`)).body.lenderId).toBe(ben.id)
  })

  test('is claimed by one of several rivals, and never by its creator', async () => {
    const [ana, ...rivals] = await Promise.all([1, 2, 3, 4, 5].map(() => server.person()))
    const { id, invite } = await loanLink(ana)
    expect((await claim(ana, invite).expect(403)).body.reason).toBe('own_invite')
    await claim(server.visitor, invite).expect(401)

    const answers = await Promise.all(rivals.map((rival) => claim(rival, invite)))
    expect(answers.map(({ body }) => body.reason ?? 'won').sort()).toEqual(['invite_claimed', 'invite_claimed', 'invite_claimed', 'won'])
    expect(answers.filter(({ text }) => text.includes(id))).toHaveLength(1)
    const winner = rivals[answers.findIndex(({ status }) => status === 200)]
    expect((await claim(winner, invite).expect(409)).body.details).toEqual({ kind: 'loan', refId: id })
  })

  test('stays unspent when a blocked person tries it', async () => {
    const [ana, blocked, ben] = await Promise.all([server.person(), server.person(), server.person()])
    const { invite } = await loanLink(ana)
    await ana.put(`/blocks/${blocked.id}`).expect(200)
    await claim(blocked, invite).expect(403)
    await claim(ben, invite).expect(200)
  })

  test('shows the same empty page once claimed, cancelled, withdrawn or 30 days old', async () => {
    const [ana, ben] = await Promise.all([server.person('ana', { plan: 'pro' }), server.person()])
    const [claimed, cancelled, withdrawn, old] = [await loanLink(ana), await loanLink(ana), await loanLink(ana), await loanLink(ana)]
    await claim(ben, claimed.invite).expect(200)
    await ana.post(`/loans/${cancelled.id}/cancel`).expect(200)
    await ben.delete(`/invites/${withdrawn.invite.token}`).expect(404)
    await ana.delete(`/invites/${withdrawn.invite.token}`).expect(204)
    expect((await ana.get(`/loans/${withdrawn.id}`)).body.state).toBe('cancelled')
    await claim(ben, withdrawn.invite).expect(404)

    await server.travelTo(Date.now() + 29.9 * DAY)
    await page(`/i/${old.invite.token}`).expect(200)
    await server.travelTo(Date.now() + 30.1 * DAY)
    expect((await claim(ben, old.invite).expect(409)).body.reason).toBe('invite_expired')

    const unknown = (await page('/l/unknown').expect(404)).text
    for (const { invite } of [claimed, cancelled, withdrawn, old]) {
      expect((await page(`/i/${invite.token}`).expect(404)).text).toBe(unknown)
    }
  })
})

describe('a listing’s page', () => {
  test('keeps a person’s text as text, and weighs under 30 KB with every field full', async () => {
    const owner = await server.person()
    const title = '=SUM(A1) "<b>Café</b>", l\'été'
    const listing = await postListing(owner, {
      title,
      description: '<'.repeat(2000),
      locationText: '&'.repeat(120),
      features: Array.from({ length: 20 }, (_, index) => `${index}`.padEnd(40, '"')),
      photoKeys: await Promise.all(Array.from({ length: 10 }, () => uploadFile(owner))),
    })
    const { text, headers } = await page(`/l/${listing.linkToken}`).expect(200)
    expect(Buffer.byteLength(text)).toBeLessThan(30_000)
    expect(meta(text, 'title')).toBe('=SUM(A1) &#34;&#60;b&#62;Café&#60;/b&#62;&#34;, l&#39;été')
    expect(text).not.toMatch(/<b>|Hidden Lane/)
    expect(text.match(/<img /g)).toHaveLength(10)
    expect(headers['x-robots-tag']).toBe('all')
  })

  test('of a private listing is not indexed, and its chat card’s picture loads for a stranger', async () => {
    const listing = await postListing(await server.person(), { visibility: 'private' })
    const { text } = await page(`/l/${listing.linkToken}`).expect(200).expect('X-Robots-Tag', /noindex/)
    await page(meta(text, 'image').replace('http://localhost:4000', '')).expect(200).expect('Content-Type', 'image/jpeg')
  })
})

test('a one-person invite opens a private listing to its claimer alone, until it is withdrawn', async () => {
  const [owner, guest, late] = await Promise.all([server.person(), server.person('gil'), server.person()])
  const listing = await postListing(owner, { visibility: 'private' })
  const path = `/listings/${listing.id}`
  const invite = (await owner.post(`${path}/invites`).expect(201)).body
  const { text } = await page(`/i/${invite.token}`).expect(200)
  const photo = /<img src="([^"]+)"/.exec(text)[1]
  expect(text).not.toContain(listing.linkToken)
  await page(photo).expect(200)

  expect((await claim(guest, invite).expect(200)).body).toEqual({ kind: 'rental', refId: listing.id })
  expect((await guest.get(path).expect(200)).text).not.toContain(listing.linkToken)
  await claim(late, invite).expect(409)
  await late.get(path).expect(404)
  await page(photo).expect(404)
  expect((await owner.get(`${path}/invites`)).body.items).toMatchObject([{ claimedBy: guest.id, claimer: { username: guest.username } }])
  expect((await owner.get('/notifications')).body.items).toMatchObject([{ type: 'invite_claimed', refId: listing.id }])

  await owner.delete(`/invites/${invite.token}`).expect(204)
  await guest.get(path).expect(404)
})

test('a preview offers the stores that the settings name', async () => {
  const { linkToken } = await postListing(await server.person())
  Object.assign(appLinkSettings, { PLAY_STORE_URL: 'https://store.example.com/lend' })
  const { text } = await page(`/l/${linkToken}`).expect(200)
  expect(text).toContain('href="https://store.example.com/lend">Google Play')
  expect(text).not.toContain('App Store')
})

test('the files that tie links to the app follow the settings', async () => {
  const read = async (name) => (await page(`/.well-known/${name}`).expect(200).expect('Content-Type', /^application\/json/)).body
  expect([await read('apple-app-site-association'), await read('assetlinks.json')]).toEqual([{ applinks: { details: [] } }, []])

  const fingerprint = Array(32).fill('AB').join(':')
  Object.assign(appLinkSettings, { APP_ID: 'com.example.lend', APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: [fingerprint] })
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.example.lend'], components: [{ '/': '/i/*' }, { '/': '/l/*' }, { '/': '/app/*' }] },
  ])
  expect(await read('assetlinks.json')).toEqual([{
    relation: ['delegate_permission/common.handle_all_urls'],
    target: { namespace: 'android_app', package_name: 'com.example.lend', sha256_cert_fingerprints: [fingerprint] },
  }])
})
