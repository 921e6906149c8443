import { pathOf } from '@slr/contract'
import { settings } from '@/config/env'
import { routes } from '@/routes'
import { after, HOUR } from '@/utils/clock'
import { useServer } from './support/server'

settings.RATE_LIMIT_FACTOR = 1000
const server = useServer()

const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`
const DELETE_ACCOUNT = 'DELETE /users/me'
const endpoints = routes.map(({ endpoint }) => endpoint)
const namesWhere = (holds) => endpoints.filter(holds).map(nameOf).sort()
const isStaffRoute = ({ path }) => path.startsWith('/staff/')

/** Calls every route, and names those that turn this viewer away for who they are. */
const closedTo = async (viewer, reason) => {
  const closed = []
  const call = async (endpoint) => {
    const { status, body } = await viewer[endpoint.method](pathOf(endpoint, new Proxy({}, { get: () => '0' })))
    expect([nameOf(endpoint), status]).not.toEqual([nameOf(endpoint), 500])
    if (body.reason === reason) {
      closed.push(nameOf(endpoint))
    }
  }
  await Promise.all(endpoints.filter((endpoint) => nameOf(endpoint) !== DELETE_ACCOUNT).map(call))
  await call(endpoints.find((endpoint) => nameOf(endpoint) === DELETE_ACCOUNT))
  return closed.sort()
}

const allBut = (closed, among = () => true) => namesWhere(among).filter((name) => !closed.includes(name))

it('opens only sign-in, pages and listings to a visitor', async () => {
  expect(allBut(await closedTo(server.visitor, 'unauthenticated'))).toEqual([
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
    'GET /amount-limits',
    'GET /auth/providers',
    'GET /calendars/:token/taken.ics',
    'GET /delete-account',
    'GET /i/:token',
    'GET /l/:linkToken',
    'GET /listings',
    'GET /listings/:id',
    'GET /listings/:id/calendar',
    'GET /listings/:id/photos/:key/:size',
    'GET /listings/link/:linkToken',
    'GET /listings/suggestions',
    'GET /notifications/web-push-key',
    'GET /operator',
    'GET /profiles/:username',
    'GET /unsubscribe/:token',
    'GET /users/username-available',
    'POST /auth/apple',
    'POST /auth/apple/notifications',
    'POST /auth/email',
    'POST /auth/email/code',
    'POST /auth/email/verify',
    'POST /auth/google',
    'POST /auth/refresh',
    'POST /auth/sign-out',
    'POST /delete-account',
    'POST /delete-account/confirm',
    'POST /unsubscribe/:token',
  ])
})

it.each([
  ['made up', async ({ accessToken }) => `${accessToken.split('.')[0]}.guess`],
  ['a refresh token', async ({ refreshToken }) => refreshToken],
  ['expired', ({ accessToken }) => server.travelTo(after(new Date(), HOUR)).then(() => accessToken)],
  [
    'signed out',
    ({ accessToken, refreshToken }) =>
      server.visitor
        .post('/auth/sign-out', { refreshToken })
        .expect(204)
        .then(() => accessToken),
  ],
  ['of a deleted account', (person) => person.delete('/users/me').then(() => person.accessToken)],
])('takes a reviewer’s token that is %s on no route', async (_, spoil) => {
  const token = await spoil(await server.person('rita', { reviewer: true }))
  expect(await closedTo(server.withToken(token), 'unauthenticated')).toEqual(namesWhere(({ access }) => access !== 'public'))
})

it('closes the staff routes, and no others, to a member of either plan', async () => {
  for (const plan of ['free', 'pro']) {
    expect(await closedTo(await server.person('ana', { plan }), 'forbidden')).toEqual(namesWhere(isStaffRoute))
  }
  expect(await closedTo(await server.person('rita', { reviewer: true }), 'forbidden')).toEqual([])
})

it('keeps someone without a username from all that needs one', async () => {
  const newcomer = await server.person('nina', { username: undefined, usernameKey: undefined })
  expect(await closedTo(newcomer, 'forbidden')).toEqual(namesWhere((endpoint) => endpoint.access === 'member' || isStaffRoute(endpoint)))
})

it('lets a suspended person only read, manage their news, finish their deals and leave', async () => {
  const closed = await closedTo(await server.person('sam', { suspendedAt: new Date(), reviewer: true }), 'forbidden')
  expect(allBut(closed, ({ method, access }) => method === 'get' && access !== 'staff')).toEqual(
    namesWhere((endpoint) => endpoint.method === 'get' && !isStaffRoute(endpoint)),
  )
  expect(allBut(closed, isStaffRoute)).toEqual([])
  const isOnDeal = ({ path }) => /^\/(loans|rentals|balances)\b/.test(path)
  expect(namesWhere(isOnDeal).filter((name) => closed.includes(name))).toEqual([
    'PATCH /loans/:id',
    'PATCH /rentals/:id',
    'POST /balances/:userId/settle-up',
    'POST /balances/:userId/settle-up/accept',
    'POST /loans',
    'POST /loans/:id/accept-terms',
    'POST /loans/:id/approve',
    'POST /loans/:id/nudge',
    'POST /loans/:id/propose',
    'POST /rentals',
    'POST /rentals/:id/accept',
    'POST /rentals/:id/accept-terms',
    'POST /rentals/:id/approve',
    'POST /rentals/:id/nudge',
    'POST /rentals/:id/propose',
    'POST /rentals/offers',
    'PUT /loans/:id/overdue-reminder',
  ])
  expect(allBut(closed, (endpoint) => endpoint.method !== 'get' && endpoint.access !== 'public' && !isOnDeal(endpoint))).toEqual([
    'DELETE /users/me',
    'DELETE /users/me/sessions/:id',
    'PATCH /notifications/settings',
    'POST /documents',
    'POST /notifications/read',
    'POST /notifications/shown',
    'POST /notifications/test',
    'POST /threads/:id/read',
    'POST /users/me/push-tokens',
    'PUT /notifications/mutes/:refId',
    'PUT /reminders/scheduled',
  ])
})
