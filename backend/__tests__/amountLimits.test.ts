import { requestLoan } from './support/loans'
import { useServer } from './support/server'

jest.mock('@/config/amountLimits', () => {
  process.env.AMOUNT_LIMITS = 'inr:10000000, NGN:100000000'
  const raised = jest.requireActual('@/config/amountLimits')
  delete process.env.AMOUNT_LIMITS
  return raised
})

const server = useServer()

test('an operator raises a currency’s limit, and the app can learn it', async () => {
  const [ana, ben] = await Promise.all([server.person('ana'), server.person('ben')])
  expect((await server.visitor.get('/amount-limits').expect(200)).body).toEqual({ limits: { INR: 1_000_000_000, NGN: 10_000_000_000 } })
  const loan = await requestLoan(ana, ben, { currency: 'INR', amountMinor: 1_000_000_000 })
  const { body } = await ana.patch(`/loans/${loan.id}`, { amountMinor: 1_000_000_001 }).expect(400)
  expect(body.fields.amountMinor).toMatch(/10\s000\s000\sINR/)
})

test.each([
  ['XYZ:5', 'current currencies'],
  ['INR', 'AMOUNT_LIMITS'],
  ['INR:1e9', 'whole units'],
  ['INR:5', 'only raise'],
])('%s stops the start', (value, cause) => {
  process.env.AMOUNT_LIMITS = value
  expect(() => jest.isolateModules(() => jest.requireActual('@/config/amountLimits'))).toThrow(cause)
  delete process.env.AMOUNT_LIMITS
})
