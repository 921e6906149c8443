import { newsTypeSchema } from '@slr/contract'
import { canMeanTime, composeMessage, composeMessages, formatWait, newsScreen, quietPeriodAt, settingsInForce, whoIsTold } from '.'

const reader = (chosen = {}, language = 'en') => ({ language, timeZone: 'Europe/Paris', settings: settingsInForce(chosen, 'free') })
const news = (id, at, more = {}) => ({
  id,
  type: 'payment_marked',
  refId: 'loan',
  screen: 'loan',
  name: 'Ana',
  details: { amountMinor: 10000, currency: 'USD' },
  createdAt: new Date(at),
  ...more,
})
const night = { from: '22:00', to: '07:00' }
const shown = (items, chosen, now) => composeMessages(items, reader(chosen), new Date(now)).map(({ message }) => message)

it.each(['en', 'fr'])('has discreet words in %s for every piece of news', (language) => {
  for (const type of newsTypeSchema.options) {
    const details = { amountMinor: 98765, currency: 'USD', text: 'secret', date: '2027-03-10' }
    const { title, body } = composeMessage(news('a', 0, { type, details }), reader({}, language))
    expect(`${title} ${body}`).not.toMatch(/987|secret|missing|%\{/)
  }
})

it('shows the amount once the person allows it', () => {
  expect(composeMessage(news('a', 0), reader({ showDetails: true }))).toMatchObject({
    title: 'Ana marked a payment as paid',
    body: '$100.00',
  })
})

it('tells the other party, or both when nobody acted, and opens the right screen', () => {
  expect([whoIsTold(['a', 'b'], 'a'), whoIsTold(['a', 'b'], null)]).toEqual([['b'], ['a', 'b']])
  expect([newsScreen('nudged', 'rental'), newsScreen('agreement_signed', 'loan'), newsScreen('chat_message')]).toEqual([
    'rental',
    'loan_agreement',
    'chat',
  ])
})

it('leaves out what is turned off, muted or a day old', () => {
  const items = [news('a', '2027-03-10T10:00Z')]
  expect(shown(items, {}, '2027-03-11T09:59Z')).toHaveLength(1)
  expect(shown(items, {}, '2027-03-11T10:00Z')).toEqual([])
  expect(shown(items, { kindsOff: ['payment'] }, '2027-03-10T10:00Z')).toEqual([])
  expect(shown(items, { mutedRefIds: ['loan'] }, '2027-03-10T10:00Z')).toEqual([])
})

it('holds news in quiet hours, but not a test, and then sends it as one', () => {
  const items = [
    news('a', '2027-03-10T22:00Z'),
    news('b', '2027-03-11T03:00Z', { type: 'nudged' }),
    news('c', '2027-03-11T04:00Z', { type: 'test' }),
  ]
  expect(shown(items, { quietHours: night }, '2027-03-11T05:59Z').map(({ data }) => data.kind)).toEqual(['test'])
  expect(shown(items.slice(0, 2), { quietHours: night }, '2027-03-11T06:00Z')).toMatchObject([{
    title: '2 updates during your quiet hours',
    body: 'Ana marked a payment as paid\nAna sent you a nudge',
    data: { notificationId: 'b', screen: 'notifications' },
  }])
})

it('ends quiet hours by the person’s clock on the night that it changes', () => {
  expect(quietPeriodAt(new Date('2027-03-27T22:00Z'), night, 'Europe/Paris').end).toEqual(new Date('2027-03-28T05:00Z'))
  expect(quietPeriodAt(new Date('2027-03-27T12:30Z'), { from: '13:00', to: '14:00' }, 'Europe/Paris').end).toEqual(
    new Date('2027-03-27T13:00Z'),
  )
  expect(quietPeriodAt(new Date('2027-03-27T12:30Z'), night, 'Europe/Paris')).toBeUndefined()
})

it('applies a person’s own reminder timing only on Pro', () => {
  const chosen = { reminderTiming: { leadDays: [7], time: '18:00' } }
  expect([settingsInForce(chosen, 'pro'), settingsInForce(chosen, 'free')].map(({ reminderTiming }) => reminderTiming.time)).toEqual([
    '18:00',
    '09:00',
  ])
})

it('words a wait', () => {
  expect([1, 59_001, 3_600_000, 86_399_000, 5_400_000].map(formatWait)).toEqual(['1 s', '1 min', '1 h', '24 h', '1 h 30 min'])
})

it.each([
  [['6 pm', '6PM', '6 p.m.', '18', '18h', '١٨'], ['18:00', '18:30']],
  [['18:00', '1800', '18 h 00', '6:00 pm', '18.00', '18:0'], ['18:00']],
  [['6:30', '630'], ['06:30', '18:30']],
  [['06', '6 am'], ['06:00', '06:30']],
  [['12 am', '0', '00:'], ['00:00', '00:30']],
  [['12 pm'], ['12:00', '12:30']],
  [['25', '6:15', 'soon'], []],
])('finds a time of day however it is typed: %j', (spellings, expected) => {
  const times = ['00', '01', '06', '12', '18'].flatMap((hour) => [`${hour}:00`, `${hour}:30`])
  expect(spellings.map((typed) => times.filter((time) => canMeanTime(typed, time)))).toEqual(spellings.map(() => expected))
})
