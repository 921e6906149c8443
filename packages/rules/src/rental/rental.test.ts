import fc from 'fast-check'
import { rentalSteps } from '@slr/contract'
import { addDays, addMonths } from '../calendar'
import {
  advanceRental,
  checkRentalDates,
  dueRentalTurns,
  holdsDates,
  isRentalOpen,
  isRentalPaid,
  missingDocuments,
  quoteRental,
  rangesOverlap,
  rentalActions,
  rentalOutcome,
  rentalStepRoles,
  rentalTurns,
  rentalWakeDay,
  signRental,
} from '.'

const seeded = { seed: 7, numRuns: 300 }
const range = (startDate, endDate) => ({ startDate, endDate })
const anyRange = fc.tuple(fc.nat(1500), fc.nat(400)).map(([start, days]) => range(addDays('2027-01-01', start), addDays('2027-01-01', start + days)))

const refusalOf = (run) => {
  try {
    run()
  } catch (error) {
    return error
  }
}

describe('the price', () => {
  test.each([
    ['day', '2027-10-30', '2027-11-01', 2],
    ['day', '2027-03-10', '2027-03-10', 1],
    ['week', '2027-03-01', '2027-03-08', 1],
    ['week', '2027-03-01', '2027-03-09', 2],
    ['month', '2027-01-31', '2027-02-28', 1],
    ['month', '2027-01-31', '2027-03-01', 2],
    ['month', '2027-01-31', '2027-03-31', 2],
    ['month', '2027-12-15', '2028-01-16', 2],
    ['month', '2027-03-10', '2027-03-10', 1],
  ])('by the %s from %s to %s is %i periods', (period, start, end, periods) => {
    expect(quoteRental({ priceMinor: 1999, period }, range(start, end))).toMatchObject({ periods, totalMinor: 1999 * periods })
  })

  test('charges the fewest whole periods that reach the day of return', () => {
    const after = { day: addDays, week: (day, count) => addDays(day, count * 7), month: addMonths }
    fc.assert(fc.property(anyRange, fc.constantFrom('day', 'week', 'month'), (dates, period) => {
      const { periods } = quoteRental({ priceMinor: 100, period }, dates)
      expect(after[period](dates.startDate, periods) >= dates.endDate).toBe(true)
      expect(periods === 1 || after[period](dates.startDate, periods - 1) < dates.endDate).toBe(true)
    }), seeded)
  })
})

describe('the dates', () => {
  test('overlap exactly when they hold a day in common', () => {
    const short = fc.tuple(fc.nat(12), fc.nat(5))
    const held = ([start, days]) => Array.from({ length: Math.max(1, days) }, (_, day) => start + day)
    const dated = ([start, days]) => range(addDays('2027-02-20', start), addDays('2027-02-20', start + days))
    fc.assert(fc.property(short, short, (a, b) => {
      expect(rangesOverlap(dated(a), dated(b))).toBe(held(a).some((day) => held(b).includes(day)))
    }), seeded)
  })

  test.each([
    ['2027-03-09', '2027-03-12', 'rental_start_past'],
    ['2027-03-12', '2027-03-11', 'rental_end_before_start'],
    ['2027-03-10', '2032-03-11', 'rental_too_long'],
    ['2027-03-10', '2027-03-10', undefined],
  ])('%s to %s, asked on 10 March: %s', (start, end, problem) => {
    expect(refusalOf(() => checkRentalDates(range(start, end), '2027-03-10'))?.problem).toBe(problem)
  })
})

test('each required kind of document must be there', () => {
  expect(missingDocuments(['id', 'license'], ['id', 'id', 'other'])).toEqual(['license'])
})

describe('the moves', () => {
  const today = '2027-03-01'
  const requested = {
    ...range('2027-03-10', '2027-03-13'),
    ownerId: 'olga',
    renterId: 'remy',
    priceMinor: 2000,
    currency: 'EUR',
    period: 'day',
    totalMinor: 6000,
    depositMinor: 5000,
    termsVersion: 1,
    signedBy: [],
    step: 'requested',
    paymentDisputed: false,
    proofIds: [],
    receiptIds: [],
  }
  const play = (rental, [role, action, day = today]) => action === 'sign'
    ? signRental(rental, role, day)
    : advanceRental(rental, { action, proofIds: ['proof'], receiptIds: ['receipt'], priceMinor: rental.priceMinor + 500 }, role, day).rental
  const path = [
    ['owner', 'approve'],
    ['renter', 'sign'],
    ['owner', 'sign'],
    ['renter', 'payment_proof'],
    ['owner', 'confirm_payment'],
    ['owner', 'handover'],
    ['renter', 'confirm_receipt'],
    ['renter', 'returned'],
    ['owner', 'close'],
  ]
  const visited = path.reduce((rentals, move) => [...rentals, play(rentals.at(-1), move)], [requested])
  const at = (step) => visited.find((rental) => rental.step === step)

  test('lead through the nine steps, and show protected details from payment until the return', () => {
    expect([...new Set(visited.map(({ step }) => step))]).toEqual(rentalSteps)
    expect(rentalSteps.map((step) => rentalStepRoles(step).join('+')).join(' ')).toBe('renter owner owner+renter renter owner owner renter renter owner')
    expect(visited.filter(isRentalPaid).map(({ step }) => step)).toEqual(['payment_confirmed', 'handover', 'receipt_confirmed'])
    expect(isRentalPaid(play(at('payment_confirmed'), ['owner', 'cancel']))).toBe(false)
  })

  test.each([
    ['requested', 'renter', 'approve', 'not_your_turn'],
    ['payment_proof', 'renter', 'confirm_payment', 'not_your_turn'],
    ['receipt_confirmed', 'owner', 'returned', 'not_your_turn'],
    ['requested', 'renter', 'sign', 'wrong_state'],
    ['approved', 'renter', 'payment_proof', 'wrong_state'],
    ['agreement_signed', 'owner', 'confirm_payment', 'wrong_state'],
    ['payment_proof', 'owner', 'reprice', 'wrong_state'],
    ['handover', 'renter', 'cancel', 'wrong_state'],
  ])('at %s the %s cannot %s: %s', (step, role, action, reason) => {
    expect(refusalOf(() => play(at(step), [role, action])).reason).toBe(reason)
  })

  test('a new price voids both signatures and raises the version by one', () => {
    expect(play(at('agreement_signed'), ['owner', 'reprice'])).toMatchObject({ step: 'approved', signedBy: [], termsVersion: 2, totalMinor: 7500 })
  })

  test('a move made on older terms is refused', () => {
    const repriced = play(requested, ['owner', 'reprice'])
    expect(refusalOf(() => advanceRental(repriced, { action: 'approve', termsVersion: 1 }, 'owner', today)).reason).toBe('stale_terms')
  })

  test('after "Not received" the renter proves again, the owner can still confirm, and the price stays fixed', () => {
    const disputed = play(at('payment_proof'), ['owner', 'payment_not_received'])
    expect(rentalTurns(disputed, today)).toEqual([{ role: 'renter', turn: 'prove_payment' }])
    expect(rentalActions(disputed, 'owner', today)).toEqual(['confirm_payment', 'cancel'])
  })

  test('the owner can record the return once the end date has passed', () => {
    expect(rentalActions(at('handover'), 'owner', '2027-03-13')).not.toContain('returned')
    expect(play(at('handover'), ['owner', 'returned', '2027-03-14']).step).toBe('returned')
  })

  test('the return is asked for from its day', () => {
    expect(dueRentalTurns(at('receipt_confirmed'), '2027-03-12')).toEqual([])
    expect(rentalWakeDay(at('receipt_confirmed'), '2027-03-12')).toBe('2027-03-13')
    expect(dueRentalTurns(at('receipt_confirmed'), '2027-03-13')).toEqual([{ role: 'renter', turn: 'return_rental' }])
  })

  test('a request expires the day after its start', () => {
    expect(rentalOutcome(requested, '2027-03-10')).toBeUndefined()
    expect(rentalWakeDay(requested, today)).toBe('2027-03-11')
    expect(rentalOutcome(requested, '2027-03-11')).toBe('expired')
    expect(refusalOf(() => play(requested, ['owner', 'approve', '2027-03-11'])).problem).toBe('rental_expired')
    expect(rentalOutcome(at('approved'), '2027-03-11')).toBeUndefined()
  })

  test('in any order, exactly the offered moves succeed and an open rental always waits for someone', () => {
    const actions = [...new Set(path.map(([, action]) => action)), 'decline', 'cancel', 'reprice', 'payment_not_received', 'add_receipt']
    const anyMove = fc.tuple(fc.constantFrom('owner', 'renter'), fc.constantFrom(...actions), fc.constantFrom(today, '2027-03-20'))
    fc.assert(fc.property(fc.constantFrom(...visited), fc.array(anyMove, { minLength: 25, maxLength: 40 }), (start, tried) => {
      let rental = start
      for (const [role, action, day] of tried) {
        const offered = rentalActions(rental, role, day).includes(action)
        const refusal = refusalOf(() => {
          rental = play(rental, [role, action, day])
        })
        expect(refusal === undefined).toBe(offered)
        expect(rentalTurns(rental, day).length > 0).toBe(isRentalOpen(rental, day))
        expect(rental.signedBy.length === 2).toBe(rentalSteps.indexOf(rental.step) >= 2)
        expect(rental.totalMinor).toBe(rental.priceMinor * 3)
        expect(holdsDates(rental) || !isRentalPaid(rental)).toBe(true)
      }
    }), { ...seeded, numRuns: 100 })
  })
})
