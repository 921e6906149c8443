import * as Sentry from '@sentry/react-native'
import { reportCrash, setCrashUser, startCrashReports } from '@/platform/crashReports'
import { privateOptions } from '@/platform/crashReports/options'

const dsn = 'https://key@sentry.example.com/1'

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN
  jest.clearAllMocks()
})

it('starts only with a DSN, and keeps the native SDKs from recording breadcrumbs', () => {
  startCrashReports()
  expect(Sentry.init).not.toHaveBeenCalled()
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn
  startCrashReports()
  expect(Sentry.init.mock.calls).toEqual([[expect.objectContaining({ dsn, maxBreadcrumbs: 0, sendDefaultPii: false })]])
})

it('tags reports with the id alone, until sign-out', () => {
  const error = new Error('caught')
  setCrashUser('user-1')
  reportCrash(error)
  setCrashUser(null)
  expect(Sentry.setUser.mock.calls).toEqual([[{ id: 'user-1' }], [null]])
  expect(Sentry.captureException).toHaveBeenCalledWith(error)
})

it('sends a stack and a user id through Sentry’s own client, and no token, link, username or amount', async () => {
  const { BrowserClient, createTransport, defaultStackParser, Scope } = jest.requireActual('@sentry/react')
  const sent = []
  const transport = (options) => createTransport(options, async ({ body }) => {
    sent.push(String(body))
    return { statusCode: 200 }
  })
  const client = new BrowserClient({ dsn, ...privateOptions, transport, stackParser: defaultStackParser, integrations: [] })
  const scope = new Scope()
  scope.setClient(client)
  scope.setUser({ id: 'user-1', username: 'SECRET_ana', email: 'SECRET@example.com' })
  scope.setExtra('amount', 'SECRET 300.00').setTag('route', '/i/SECRET').setContext('device', { model: 'Pixel', name: 'SECRET’s phone' })
  scope.addBreadcrumb({ category: 'xhr', data: { url: '/users?q=SECRET' } })
  scope.addEventProcessor((event) => ({ ...event, request: { url: 'https://example.com/app/sign-in?token=SECRET' } }))

  const error = new TypeError('SECRET_ana owes 300.00')
  error.stack = [
    'TypeError: SECRET_ana owes 300.00',
    '    at markPaid (https://example.com/app/index.js?token=SECRET:10:20)',
    '    at https://example.com/app/i/SECRET:1:2',
  ].join('\n')
  scope.captureException(error)
  await client.flush()

  expect(sent).toHaveLength(1)
  expect(sent[0]).not.toMatch(/SECRET|300\.00/)
  const report = JSON.parse(sent[0].split('\n').at(-1))
  expect(report.user).toEqual({ id: 'user-1' })
  expect(report.exception.values[0].type).toBe('TypeError')
  expect(report.exception.values[0].stacktrace.frames.at(-1)).toMatchObject({
    function: 'markPaid',
    filename: 'https://example.com/app/index.js',
    lineno: 10,
  })
})
