import { explainInstallment, previewLedgerMove, sumOf } from '../ledger'
import { ledgerOfLoan, leaveLoan, loanLead, loanTurns, offerChanges } from '.'
import { story } from './testSupport/story'

const problemOf = (attempt) => {
  try {
    attempt()
  } catch ({ problem, options }) {
    return [problem, options.field].filter(Boolean).join(' at ')
  }
}

describe('the day paid', () => {
  test('counts once it is confirmed, and until then the mark protects from its own day', () => {
    const loan = story().funded().borrower('2027-03-08', 'paid', { index: 0, paidOn: '2027-03-05' })
    expect(loan.on('2027-03-08')).toMatchObject({ feesMinor: 500, payments: [{ amountMinor: 10000, markedOn: '2027-03-08' }] })
    expect(previewLedgerMove(ledgerOfLoan(loan.loan), { action: 'confirm', index: 0, body: {} }, '2027-03-09').feesRemovedMinor).toBe(500)
    expect(loan.lender('2027-03-09', 'confirm', { index: 0 }).on('2027-03-09')).toMatchObject({ feesMinor: 0, balanceMinor: 20000 })
  })

  test('is neither in the future nor before the funds', () => {
    const loan = story().lender('2027-02-03', 'approve').lender('2027-02-10', 'funds-sent').borrower('2027-02-10', 'funds-received')
    const mark = (paidOn) => problemOf(() => loan.borrower('2027-02-12', 'paid', { index: 0, paidOn }))
    expect(['2027-02-13', '2027-02-09'].map(mark)).toEqual(['loan_day_in_future at paidOn', 'loan_day_before_start at paidOn'])
  })

  test('can complete a loan with less than is shown, and the preview says so', () => {
    const ledger = ledgerOfLoan(story({ amountMinor: 10000, installmentCount: 1 }).funded().loan)
    const body = { amountMinor: 10000, paidOn: '2027-03-04' }
    expect(previewLedgerMove(ledger, { action: 'record', index: 0, body }, '2027-03-08'))
      .toMatchObject({ before: { balanceMinor: 10500 }, completes: true })
  })
})

describe('confirming what really arrived', () => {
  const amended = () => story().funded().borrower('2027-02-10', 'paid', { index: 0, amountMinor: 20000 })
    .lender('2027-02-11', 'confirm', { index: 0, amountMinor: 2000, note: 'Only 20 came' })

  test('keeps both versions, and the difference is not received', () => {
    const loan = amended()
    expect(loan.on('2027-02-11')).toMatchObject({
      balanceMinor: 28000,
      payments: [
        { amountMinor: 2000, status: 'confirmed', claimed: { amountMinor: 20000, paidOn: '2027-02-10' } },
        { amountMinor: 18000, status: 'not_received', reason: 'Only 20 came', disputed: true },
      ],
    })
    expect(loan.waits('2027-02-11')).toEqual(['borrower resolve_payment'])
    expect(loan.lender('2027-02-20', 'confirm', { index: 0, paymentId: loan.lastPaymentId() }).on('2027-02-20').balanceMinor).toBe(10000)
  })

  test('is undone whole', () => {
    const loan = amended()
    const [{ id }] = loan.on('2027-02-11').payments
    expect(loan.lender('2027-02-11', 'void', { index: 0, paymentId: id }).on('2027-02-11').payments)
      .toMatchObject([{ amountMinor: 20000, status: 'marked', claimed: undefined }])
  })

  test.each([
    [20000, 'withdrawn', 18000],
    [5000, 'not_received', 15000],
  ])('and then corrected to %i misses no money twice', (amountMinor, ...rest) => {
    const loan = amended().corrected('2027-02-20', { paymentId: 'id3', amountMinor })
    expect(loan.on('2027-02-20').payments.map((payment) => [payment.status, payment.amountMinor])).toEqual([
      ['confirmed', amountMinor],
      rest,
    ])
  })

  const later = (paidOn) =>
    story().funded().borrower('2027-03-04', 'paid', { index: 0 }).lender('2027-03-09', 'confirm', { index: 0, paidOn })

  test('on a later day lets the fee fall, and puts that to the borrower', () => {
    const loan = later('2027-03-06')
    expect([loan.rows('2027-03-09')[0], loan.waits('2027-03-09')]).toEqual(['overdue 500', ['borrower resolve_payment']])
    expect(later('2027-03-05').waits('2027-03-09')).toEqual([])
  })

  test.each([
    ['pays the fee', (loan) => loan.borrower('2027-03-10', 'paid', { index: 0 })],
    ['has it waived', (loan) => loan.lender('2027-03-10', 'waive-fee', { index: 0 })],
    ['proposes a correction', (loan) => loan.borrower('2027-03-10', 'correct', { paymentId: 'id3', paidOn: '2027-03-04' })],
  ])('on a later day stops asking once the borrower %s', (_, react) => {
    expect(react(later('2027-03-06')).waits('2027-03-10')).not.toContain('borrower resolve_payment')
  })
})

test('"Not received" leads the borrower’s screen until they pay again', () => {
  const loan = story().funded().borrower('2027-02-10', 'paid', { index: 0 })
    .lender('2027-02-11', 'not-received', { index: 0, note: 'Nothing yet' })
  const lead = (viewerRole) =>
    loanLead({ viewerRole, actions: loan.actions('2027-02-11', viewerRole), turns: loanTurns(loan.facts('2027-02-11')) })
  expect([lead('borrower'), loan.on('2027-02-11').payments[0].reason])
    .toEqual([{ subject: 'dispute', primary: 'paid', secondary: [] }, 'Nothing yet'])
  expect(loan.borrower('2027-02-12', 'paid', { index: 0 }).waits('2027-02-12')).toEqual(['lender confirm_payment'])
})

describe('undoing', () => {
  test('lasts 24 hours, and reopens a loan that the slip completed', () => {
    const repaid = () => story().funded().repaid('2027-02-10T15:00', { index: 0, amountMinor: 30000 })
    const undone = repaid().lender('2027-02-11T14:59', 'void', { index: 0 })
    expect([undone.loan.state, undone.event.type, undone.waits('2027-02-11')])
      .toEqual(['repaying', 'payment_undone', ['lender confirm_payment']])
    expect(problemOf(() => repaid().lender('2027-02-11T15:00', 'void', { index: 0 }))).toBe('undo_too_late')
  })

  test.each([['waive-fee', 30000], ['forgive', 0]])('takes back %s', (action, balanceMinor) => {
    const loan = story().funded().lender('2027-03-08', action, { index: 0 })
    expect(loan.on('2027-03-08').balanceMinor).toBe(balanceMinor)
    expect(loan.actions('2027-03-10', 'lender')).not.toContain('undo-relief')
    expect([loan.lender('2027-03-08', 'undo-relief').on('2027-03-08').balanceMinor, loan.loan.state]).toEqual([30500, 'repaying'])
  })

  test('is not offered after new terms, where a correction puts the difference on the last installment with no past fee', () => {
    const loan = story().funded().lender('2027-02-10', 'record', { index: 0, amountMinor: 15000 }).revised('2027-02-10', { graceDays: 5 })
    expect(loan.actions('2027-02-10', 'lender')).not.toContain('void')
    loan.corrected('2027-04-01', { paymentId: loan.lastPaymentId(), amountMinor: 0 })
    expect([loan.column('2027-04-01', 'owedMinor'), loan.on('2027-04-01').feesMinor]).toEqual([[0, 5000, 25000], 0])
  })
})

describe('a correction', () => {
  const completed = () => story().funded().repaid('2027-02-10', { index: 0, amountMinor: 30000 })
  const proposed = () => {
    const loan = completed()
    return loan.lender('2027-02-20', 'correct', { paymentId: loan.lastPaymentId(), amountMinor: 3000, note: 'It was 30' })
  }

  test('shows the balance before and after, and only acceptance reopens a completed loan', () => {
    const loan = proposed()
    expect([loan.loan.state, loan.waits('2027-02-20')]).toEqual(['completed', ['borrower review_correction']])
    expect(loan.on('2027-02-20').correction).toMatchObject({ by: 'receiver', beforeMinor: 0, afterMinor: 27000 })
    expect(problemOf(() => loan.lender('2027-02-20', 'accept-correction'))).toBe('not_your_turn')
    expect([loan.borrower('2027-02-21', 'accept-correction').loan.state, loan.on('2027-02-21').balanceMinor]).toEqual(['repaying', 27000])
  })

  test('that is declined stays as a disagreement', () => {
    expect(proposed().borrower('2027-02-21', 'decline-correction', { note: 'It was 300' }).on('2027-02-21')).toMatchObject({
      balanceMinor: 0,
      correction: undefined,
      disagreements: [{ amountMinor: 3000, note: 'It was 30', answer: 'It was 300', declinedOn: '2027-02-21' }],
    })
  })

  test('is refused where it changes nothing, is a second one, or was withdrawn', () => {
    const [same, second, withdrawn] = [completed(), proposed(), proposed().lender('2027-02-20', 'withdraw-correction')]
    const paymentId = same.lastPaymentId()
    expect([
      problemOf(() => same.borrower('2027-02-20', 'correct', { paymentId, amountMinor: 30000 })),
      problemOf(() => same.borrower('2027-02-20', 'correct', { paymentId, paidOn: '2027-02-21' })),
      problemOf(() => same.borrower('2027-02-20', 'correct', { principalMinor: 30000 })),
      problemOf(() => second.borrower('2027-02-20', 'correct', { paymentId, amountMinor: 1 })),
      problemOf(() => second.borrower('2027-02-20', 'accept-correction', { correctionId: 'older' })),
      problemOf(() => withdrawn.borrower('2027-02-20', 'accept-correction')),
    ]).toEqual([
      'correction_changes_nothing at amountMinor',
      'loan_day_in_future at paidOn',
      'correction_changes_nothing at principalMinor',
      'correction_pending',
      'correction_gone',
      'correction_gone',
    ])
  })

  test('of the sum lent keeps an installment that a payment names', () => {
    const loan = story({ installmentCount: undefined, installmentMinor: 10000 }).funded()
      .repaid('2027-02-10', { index: 2, amountMinor: 1000 })
    expect(loan.corrected('2027-02-11', { principalMinor: 15000 }).on('2027-02-11'))
      .toMatchObject({ installments: [{ owedMinor: 9000 }, { owedMinor: 5000 }, { amountMinor: 0 }], payments: [{ index: 2 }] })
  })

  test('of the sum lent makes the schedule again, unless terms were agreed since', () => {
    const plain = story().funded().repaid('2027-02-10', { index: 0 }).corrected('2027-02-11', { principalMinor: 36000 })
    expect([plain.column('2027-02-11', 'owedMinor'), plain.loan.terms.amountMinor, plain.loan.termsVersion])
      .toEqual([[2000, 12000, 12000], 36000, 2])
    const revised = story().funded().revised('2027-02-10', { graceDays: 5 }).corrected('2027-02-11', { principalMinor: 36000 })
    expect(revised.column('2027-02-11', 'owedMinor')).toEqual([10000, 10000, 16000])
  })
})

describe('forgiving', () => {
  test('leaves the paid parts, and rows that add up to what was forgiven', () => {
    const loan = story({ lateFeeMinor: 0 }).funded().repaid('2027-02-10', { index: 0, amountMinor: 4000 })
      .repaid('2027-02-10', { index: 1, amountMinor: 4000 }).lender('2027-02-11', 'forgive')
    expect([loan.column('2027-02-11', 'paidMinor'), loan.column('2027-02-11', 'forgivenMinor')])
      .toEqual([[4000, 4000, 0], [6000, 6000, 10000]])
    expect(explainInstallment(loan.on('2027-02-11'), 0).map(({ amountMinor }) => amountMinor)).toEqual([10000, -4000, -6000])
  })

  test('a part clears what is due, then the last installments', () => {
    const loan = story().funded().lender('2027-03-08', 'forgive', { amountMinor: 15000 })
    expect([loan.event.type, loan.column('2027-03-08', 'owedMinor')]).toEqual(['part_forgiven', [0, 10000, 5500]])
  })

  test('waits until every mark is answered', () => {
    expect(problemOf(() => story().funded().borrower('2027-02-10', 'paid', { index: 0 }).lender('2027-02-10', 'forgive')))
      .toBe('loan_marks_open')
  })
})

describe('new terms', () => {
  test('leave each installment its number', () => {
    const loan = story().funded().repaid('2027-03-03', { index: 0 }).lender('2027-05-10', 'waive-fee', { index: 2 })
      .repaid('2027-05-10', { index: 2, amountMinor: 10000 }).revised('2027-05-10', { firstDueDate: '2027-06-01' })
    expect([loan.column('2027-05-10', 'dueDate'), loan.column('2027-05-10', 'waivedMinor')])
      .toEqual([['2027-03-03', '2027-06-01', '2027-05-03'], [0, 0, 500]])
  })

  test.each([{ graceDays: 9 }, { graceDays: 9, firstDueDate: '2027-02-28', installmentCount: 3, interval: 'month' }])(
    '%j keep the dates',
    (revision) => {
      const loan = story({ startDate: '2027-01-31' }).funded().revised('2027-02-10', revision)
      expect([loan.column('2027-02-10', 'dueDate'), loan.column('2027-02-10', 'graceEndsOn')[1]]).toEqual([
        ['2027-02-28', '2027-03-31', '2027-04-30'],
        '2027-04-09',
      ])
    },
  )

  test.each([{}, { graceDays: 2 }, { firstDueDate: '2027-03-03', installmentCount: 3, interval: 'month' }])(
    '%j change nothing, and are refused',
    (revision) => {
      for (const annualRatePpm of [0, 40_000]) {
        expect(problemOf(() => story({ annualRatePpm }).funded().borrower('2027-02-10', 'propose', revision))).toBe(
          'loan_terms_unchanged at firstDueDate',
        )
      }
    },
  )

  test('read before accepting as they do after, with a fee owed', () => {
    const loan = story().funded().borrower('2027-03-08', 'propose', { firstDueDate: '2027-04-01', installmentCount: 3, interval: 'week' })
    const shown = loan.facts('2027-03-08').proposed.standing.installments
    expect([shown.map(({ owedMinor }) => owedMinor), loan.lender('2027-03-08', 'accept-terms').on('2027-03-08').installments])
      .toEqual([[10500, 10000, 10000], shown])
  })

  test('lapse once their first date has passed', () => {
    const loan = story().funded().borrower('2027-02-10', 'propose', { firstDueDate: '2027-02-12' })
    expect([loan.waits('2027-02-12'), loan.wakeDay('2027-02-10'), loan.waits('2027-02-13')])
      .toEqual([['lender review_terms'], '2027-02-13', []])
    expect(problemOf(() => loan.lender('2027-02-13', 'accept-terms'))).toBe('loan_proposal_gone')
    expect(loan.actions('2027-02-13', 'borrower')).toContain('propose')
  })
})

test('a date that passes while an offer waits brings no fee, and nothing is overdue before the funds are received', () => {
  const loan = story({ startDate: '2027-01-06', dueDate: '2027-01-08', installmentCount: undefined, graceDays: 0 }, '2027-01-06')
  expect([loan.rows('2027-01-11'), loan.lender('2027-01-11', 'approve').lender('2027-01-11', 'funds-sent').rows('2027-01-11')])
    .toEqual([['due 30000'], ['due 30000']])
  expect(loan.borrower('2027-01-11', 'funds-received').on('2027-02-01').feesMinor).toBe(0)
})

test('an offer’s reader sees what every edit has changed', () => {
  const { loan } = story().borrower('2027-02-03', 'edit', { lateFeeMinor: 50000 }).borrower('2027-02-03', 'edit', { title: 'Bike' })
  expect(offerChanges({ ...loan.terms, ...loan }, 'en', 'en-US')).toEqual([
    { label: 'For', before: 'None', after: 'Bike' },
    { label: 'Late fee', before: '$5.00 per installment', after: '$500.00 per installment' },
  ])
})

describe('once the other party has left', () => {
  const left = (loan, role) => Object.assign(loan, { loan: leaveLoan(loan.loan, role, '2027-02-04') })
  const sent = () => story().lender('2027-02-03', 'approve').lender('2027-02-03', 'funds-sent')

  test('a lender at "Funds sent" can record payments, correct them alone, and forgive', () => {
    const loan = left(sent(), 'borrower').lender('2027-02-05', 'record', { index: 0 })
    loan.lender('2027-02-09', 'correct', { paymentId: loan.lastPaymentId(), amountMinor: 1000 })
    expect([loan.loan.state, loan.event.type, loan.on('2027-02-09').balanceMinor]).toEqual(['repaying', 'corrected_alone', 29000])
    expect(left(sent(), 'borrower').lender('2027-02-05', 'forgive').loan.state).toBe('completed')
  })

  test('a borrower can close the loan as their own statement, which cancels no debt', () => {
    const loan = left(story({ annualRatePpm: 120_000 }).funded(), 'lender')
    expect(loan.actions('2027-02-05', 'borrower')).toEqual(['paid', 'attach', 'close'])
    expect([loan.borrower('2027-02-05', 'close').loan.state, sumOf(loan.on('2030-01-01').installments, (row) => row.owedMinor)])
      .toEqual(['completed', 30011])
    expect(loan.borrower('2027-02-05', 'reopen').loan.state).toBe('repaying')
  })
})

test('a suspended person can still see to payments, and agree to nothing new', () => {
  const loan = story().funded().borrower('2027-02-10', 'propose', { graceDays: 9 })
  expect(loan.actions('2027-02-10', 'lender', { suspended: true })).toEqual(['decline-terms', 'record', 'forgive', 'attach', 'correct'])
})
