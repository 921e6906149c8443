import fc from 'fast-check'
import { plainStayTerms, Refusal, rentalMoveApi, rentalSteps } from '@slr/contract'
import { addDays } from '../calendar'
import { dueTurns, mayNudge } from '../deal'
import { agreedCharges, compareDays, entriesOf, sumOf } from '../ledger'
import {
  afterChanges,
  comingRentDays,
  figuresHoldOn,
  firstFreeDay,
  heldByOwner,
  holdsDates,
  isRentalOpen,
  isRentalPaid,
  leaveRental,
  makeRentalMove,
  quoteRental,
  rentalFacts,
  rentalMoves,
  rentalStepRoles,
  rentalWakeDay,
  rentInstallments,
  requestedRental,
  settlementsOf,
  signRental,
  summarizeRental,
} from '.'

const room = {
  ...plainStayTerms,
  ownerId: 'olga',
  title: 'Room',
  type: 'place',
  locationText: 'Lyon',
  priceMinor: 65_000,
  currency: 'EUR',
  period: 'month',
  depositMinor: 30_000,
  billing: 'each_period',
  rentDay: 1,
  lateFeeMinor: 2000,
  graceDays: 3,
}
const van = { ...room, ...plainStayTerms, period: 'day', priceMinor: 2000, depositMinor: 5000 }
const year = { startDate: '2027-01-15', endDate: '2028-02-01' }
const weekend = { startDate: '2027-01-15', endDate: '2027-01-18' }

let ids = 0
const on = ({ rental }, day) => rentalFacts(rental, new Date(`${day}T12:00:00Z`))
const request = (listing, stay) =>
  on({ rental: { ...requestedRental(listing, stay, 'UTC', '2027-01-10'), renterId: 'remy' } }, '2027-01-10')
const play = (facts, role, action, body = {}, index = 0) =>
  action === 'sign' ? signRental(facts, role) : makeRentalMove(facts, { role, action, body, index, files: [], newId: `id${ids++}` }).facts
const refusalOf = (run) => {
  try {
    run()
  } catch (error) {
    expect(error).toBeInstanceOf(Refusal)
    return error
  }
}

const course = [
  ['owner', 'approve'],
  ['renter', 'sign'],
  ['owner', 'sign'],
  ['renter', 'payment_proof'],
  ['owner', 'confirm_payment'],
  ['owner', 'handover'],
  ['renter', 'confirm_receipt'],
  ['renter', 'returned'],
  ['owner', 'close', { depositKeptMinor: 0 }],
]
const visits = (listing, stay) => course.reduce((all, move) => [...all, play(all.at(-1), ...move)], [request(listing, stay)])
const at = (step, listing = van, stay = weekend) => visits(listing, stay).find(({ rental }) => rental.step === step)
const tenancy = (day) => on(at('receipt_confirmed', room, year), day)
const rents = (facts) => rentInstallments(facts).map(({ amountMinor }) => amountMinor)
const agree = (facts, change) => play(play(facts, 'owner', 'propose', change), 'renter', 'accept_terms')
const waits = (facts) => dueTurns(rentalMoves.turns(facts)).map(({ role, turn }) => `${role} ${turn}`)

describe('the nine steps', () => {
  test('follow in order, and show protected details from payment until the return', () => {
    const visited = visits(van, weekend).map(({ rental }) => rental)
    expect([...new Set(visited.map(({ step }) => step))]).toEqual(rentalSteps)
    expect(rentalSteps.map((step) => rentalStepRoles(step).join('+')).join(' ')).toBe(
      'renter owner owner+renter renter owner owner renter renter owner',
    )
    expect(visited.filter(isRentalPaid).map(({ step }) => step)).toEqual(['payment_confirmed', 'handover', 'receipt_confirmed'])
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
    expect(refusalOf(() => play(at(step), role, action)).reason).toBe(reason)
  })

  test('a part payment leaves the rest to pay, and an undone confirmation hides the door code again', () => {
    const part = play(play(at('agreement_signed'), 'renter', 'payment_proof', { amountMinor: 6000 }), 'owner', 'confirm_payment')
    expect(rentalMoves.turns(part)[0]).toEqual({ role: 'renter', turn: 'prove_payment', amountMinor: 5000 })
    expect(play(at('payment_confirmed'), 'owner', 'void').rental.step).toBe('payment_proof')
    expect(refusalOf(() => play(at('handover'), 'owner', 'void')).problem).toBe('undo_too_late')
  })

  test('a request expires after its first day, and an unpaid rental on its day of return', () => {
    expect(['2027-01-15', '2027-01-16'].map((day) => on(at('requested'), day).rental.outcome)).toEqual([undefined, 'expired'])
    expect(['2027-01-17', '2027-01-18'].map((day) => on(at('approved'), day).rental.outcome)).toEqual([undefined, 'expired'])
    expect(on(at('payment_proof'), '2027-03-01').rental.outcome).toBeUndefined()
  })

  test('an unpaid rental whose new end is accepted after it has passed wakes at once, to expire', () => {
    const proposed = play(at('approved'), 'owner', 'propose', { endDate: '2027-01-16' })
    expect(rentalWakeDay(play(on(proposed, '2027-01-17'), 'renter', 'accept_terms'))).toBe('2027-01-17')
  })
})

describe('a tenancy', () => {
  test('waits for nobody between rents, though the owner can nudge, and late rent never hides the door code', () => {
    expect(waits(tenancy('2027-01-20'))).toEqual([])
    expect(mayNudge(rentalMoves.turns(tenancy('2027-01-20')), 'owner')).toBe(true)
    expect(rentalWakeDay(tenancy('2027-01-20'))).toBe('2027-02-01')
    expect(rentInstallments(tenancy('2027-02-04'))[1]).toMatchObject({ status: 'due', owedMinor: 65_000 })
    const late = tenancy('2027-02-05')
    expect(rentInstallments(late)[1]).toMatchObject({ status: 'overdue', owedMinor: 67_000 })
    expect([waits(late), isRentalPaid(late.rental)]).toEqual([['renter pay_installment'], true])
  })

  test('cut short credits the days not used, and what was paid for them is held with the deposit', () => {
    const paid = play(tenancy('2027-02-01'), 'owner', 'record', {}, 1)
    const short = agree(on(paid, '2027-02-10'), { endDate: '2027-02-15' })
    expect(rents(short)).toEqual([35_645, 32_500])
    expect([short.standing.balanceMinor, heldByOwner(short)]).toEqual([0, 30_000 + 32_500])
  })

  test('made longer and dearer leaves what has fallen due as it was', () => {
    const dearer = agree(tenancy('2027-12-10'), { priceMinor: 70_000, from: '2028-01-01' })
    const longer = agree(dearer, { endDate: '2028-03-16' })
    expect(rents(longer).slice(-4)).toEqual([65_000, 70_000, 70_000, 33_871])
    expect(rentInstallments(longer).slice(0, 12)).toEqual(rentInstallments(tenancy('2027-12-10')).slice(0, 12))
    expect(longer.rental).toMatchObject({ termsVersion: 3, signedBy: [], step: 'receipt_confirmed' })
  })

  test.each([
    ['renter', { priceMinor: 1, from: '2027-03-01' }, 'rental_rent_by_owner'],
    ['owner', { priceMinor: 70_000, from: '2027-03-02' }, 'rental_not_rent_day'],
    ['owner', { priceMinor: 70_000, from: '2027-02-01' }, 'rental_not_rent_day'],
    ['owner', { priceMinor: 65_000, from: '2027-03-01' }, 'rental_same_terms'],
    ['renter', { endDate: year.endDate }, 'rental_same_terms'],
    ['renter', { endDate: '2027-01-14' }, 'rental_end_before_start'],
    ['renter', {}, 'rental_one_change'],
  ])('refuses the %s’s proposal %j: %s', (role, change, problem) => {
    expect(refusalOf(() => play(tenancy('2027-02-10'), role, 'propose', change)).problem).toBe(problem)
  })

  test('closes with rent still owed, less what the deposit pays of it', () => {
    const returned = play(agree(tenancy('2027-02-02'), { endDate: '2027-03-01' }), 'renter', 'returned')
    const kept = play(returned, 'owner', 'close', { depositKeptMinor: 30_000, towardRentMinor: 25_000, note: 'February, and a key' })
    const closed = play(kept, 'renter', 'deposit_agree')
    expect([closed.rental.step, closed.state, closed.standing.balanceMinor]).toEqual(['closed', 'owing', 40_000])
    expect(isRentalOpen(play(closed, 'owner', 'forgive'))).toBe(false)
  })
})

describe('a correction after closing', () => {
  const paidMore = (facts, moreMinor) => {
    const [{ id: paymentId, amountMinor }] = facts.standing.payments
    return play(play(facts, 'renter', 'correct', { paymentId, amountMinor: amountMinor + moreMinor }), 'owner', 'accept-correction')
  }

  test('asks the owner for the difference alone, and keeps both positions on the deposit', () => {
    const kept = play(at('returned'), 'owner', 'close', { depositKeptMinor: 2000, note: 'A bell' })
    const reopened = paidMore(play(kept, 'renter', 'deposit_disagree'), 700)
    expect([waits(reopened), heldByOwner(reopened)]).toEqual([['owner close_rental'], 700])
    expect(rentalMoves.actions(reopened, 'renter')).not.toContain('not_returned')
    expect(settlementsOf(play(reopened, 'owner', 'close', { depositKeptMinor: 0 }).rental))
      .toMatchObject([{ keptMinor: 2000, returnedMinor: 3000, answer: 'disagreed' }, { keptMinor: 0, returnedMinor: 700 }])
  })

  test('reopens a rental that had no deposit too', () => {
    const reopened = paidMore(at('closed', { ...van, depositMinor: 0 }), 700)
    expect([waits(reopened), heldByOwner(reopened)]).toEqual([['owner close_rental'], 700])
    expect(rentalMoves.actions(reopened, 'renter')).not.toContain('not_returned')
  })
})

describe('any sequence of moves and days', () => {
  const anyStep = fc.record({
    role: fc.constantFrom('owner', 'renter'),
    pick: fc.nat(),
    number: fc.nat(40_000),
    days: fc.constantFrom(0, 0, 0, 1, 9, 31),
  })
  const weekly = { ...room, period: 'week', rentDay: null, priceMinor: 9000 }
  const starts = [
    [room, { ...year, endDate: '2027-06-10' }],
    [weekly, { ...year, endDate: '2027-03-03' }],
    [van, weekend],
    [{ ...van, period: 'week' }, weekend],
  ].flatMap(([listing, stay]) => visits(listing, stay))
  const anyLife = fc.tuple(fc.constantFrom(...starts), fc.array(anyStep, { minLength: 15, maxLength: 30 }), fc.option(fc.nat(60)))

  const bodyOf = (facts, action, number) => {
    const { rental, standing, today } = facts
    const [from] = comingRentDays(rental, today)
    const bodies = {
      reprice: { priceMinor: number + 1 },
      propose: number % 3 === 0 && from ? { priceMinor: number + 1, from } : { endDate: addDays(rental.startDate, number % 200) },
      close: { depositKeptMinor: number % 2 && number % (heldByOwner(facts) + 1), note: 'Why' },
      correct: { paymentId: standing.payments[0]?.id, amountMinor: number },
      add_condition: { note: 'A scratch' },
    }
    return bodies[action] ?? (number % 2 ? { amountMinor: number } : {})
  }

  const live = ([start, steps, leavesAt], check) => steps.reduce((before, { role, pick, number, days }, position) => {
    let facts = on(before, addDays(before.today, days))
    const actions = rentalMoves.actions(facts, role)
    const action = actions[pick % actions.length]
    if (position === leavesAt && isRentalOpen(facts)) {
      facts = afterChanges(facts, leaveRental(facts, role))
    } else if (action) {
      const refusal = refusalOf(() => facts = play(facts, role, action, bodyOf(facts, action, number), facts.standing.next?.index))
      expect(refusal?.reason).not.toBe('not_your_turn')
    }
    check(facts)
    return facts
  }, start)

  const holds = (check) => fc.assert(fc.property(anyLife, (life) => void live(life, check)), { seed: 11, numRuns: 120, endOnFailure: true })

  test('the charges cover each day of the stay once, and add up to the total', () =>
    holds((facts) => {
      const { rental } = facts
      const lines = rental.rents
        .map((rent) => ({ ...agreedCharges(rental.ledger)[rent.id], ...rent }))
        .filter(({ amountMinor }) => amountMinor > 0)
        .sort((a, b) => compareDays(a.startDate, b.startDate))
      expect([...lines.map(({ startDate }) => startDate), firstFreeDay(rental)]).toEqual([
        rental.startDate,
        ...lines.map(({ endDate }) => endDate),
      ])
      expect(sumOf(lines, ({ amountMinor }) => amountMinor)).toBe(rental.totalMinor)
      if (rental.rentChanges.length === 0) {
        // A period that was lengthened after it fell due is rounded once for each part.
        const slack = rental.billing === 'upfront' ? 0 : rental.termsVersion - 1
        expect(Math.abs(rental.totalMinor - quoteRental(rental, rental).totalMinor)).toBeLessThanOrEqual(slack)
      }
    }))

  test('the money adds up, the deposit’s parts included', () => holds((facts) => {
    const { rental: { totalMinor, depositMinor, settlement }, standing } = facts
    expect(standing.paidMinor + standing.forgivenMinor + standing.balanceMinor).toBe(totalMinor + depositMinor + standing.feesMinor)
    const entries = entriesOf(facts.ledger, 'given_back')
    const final = settlementsOf(facts.rental).filter(({ answer, keptMinor }) => (answer ? answer !== 'not_received' : keptMinor === 0))
    expect(sumOf(entries, ({ amountMinor }) => amountMinor)).toBe(sumOf(final, ({ returnedMinor }) => returnedMinor))
    expect(sumOf(entries, ({ keptMinor }) => keptMinor)).toBe(sumOf(final, ({ keptMinor }) => keptMinor))
    if (!isRentalOpen(facts)) {
      expect(heldByOwner(facts)).toBe(0)
    }
    if (facts.state === 'answering') {
      expect(settlement.keptMinor + settlement.returnedMinor).toBe(heldByOwner(facts))
    }
  }))

  test('a summary is right on every day for which it says that it holds', () => holds((facts) => {
    const summary = summarizeRental(facts)
    const lastDay = addDays(summary.until ?? '2040-01-01', -1)
    for (const day of [addDays(facts.today, 1), lastDay].filter((later) => figuresHoldOn(summary, later))) {
      const later = on(facts, day)
      expect([later.lapse, { ...summarizeRental(later), from: summary.from, until: summary.until }]).toEqual([undefined, summary])
    }
  }))

  test('only the offered moves can be made', () => holds((facts) => {
    const action = Object.keys(rentalMoveApi)[ids++ % Object.keys(rentalMoveApi).length]
    for (const role of ['owner', 'renter'].filter((party) => !rentalMoves.actions(facts, party).includes(action))) {
      expect(refusalOf(() => play(facts, role, action))).toBeDefined()
    }
    expect(holdsDates(facts.rental) || !isRentalPaid(facts.rental)).toBe(true)
  }))

  test('no state is a dead end: an open rental waits for someone, and whoever is left can end it', () => {
    const answers = ['confirm_payment', 'confirm']
    const ending = ['decline', 'cancel', ...answers, 'deposit_agree', 'confirm_receipt', 'returned', 'close', 'forgive']
    fc.assert(fc.property(anyLife, (life) => {
      let facts = live(life, (reached) => {
        const isUncollectable = reached.state === 'owing' && reached.rental.departed
        expect(rentalMoves.turns(reached).length > 0 || !isRentalOpen(reached) || !!isUncollectable).toBe(true)
      })
      for (let moves = 0; moves < 40 && isRentalOpen(facts); moves++) {
        const paymentId = facts.standing.payments.find(({ status }) => status === 'marked')?.id
        const [[role, action]] = ending.filter((name) => paymentId || !answers.includes(name)).flatMap((name) =>
          ['owner', 'renter'].filter((party) => rentalMoves.actions(facts, party).includes(name)).map((party) => [party, name]))
        facts = play(facts, role, action, { depositKeptMinor: 0, paymentId })
      }
      expect(isRentalOpen(facts)).toBe(false)
    }), { seed: 12, numRuns: 120, endOnFailure: true })
  })
})
