import { invalidField, MAX_INSTALLMENTS, type LedgerEntry, type LoanMoveBody, type LoanRole, type LoanTerms } from '@slr/contract'
import { defined, payableNow } from '../ledger'
import { checkPaidOn } from '../ledger/effect'
import { checkAmount } from '../money'
import { beganOutside, loanStanding, type LoanRecord } from './record'
import { buildCharges, rateOf } from './schedule'

const checkDates = (terms: LoanTerms) => {
  const { startDate, dueDate, firstDueDate, installmentCount, installmentMinor, interval, onDemand, annualRatePpm } = terms
  const repeats = installmentCount !== undefined || installmentMinor !== undefined
  if ([dueDate, repeats, onDemand].filter(Boolean).length !== 1 || (firstDueDate && !repeats)) {
    throw invalidField('dueDate', 'loan_needs_schedule')
  }
  if (installmentCount !== undefined && installmentMinor !== undefined) {
    throw invalidField('installmentMinor', 'loan_needs_schedule')
  }
  if (repeats && !interval) {
    throw invalidField('interval', 'loan_needs_schedule')
  }
  if ((dueDate ?? firstDueDate ?? startDate) < startDate) {
    throw invalidField(dueDate ? 'dueDate' : 'firstDueDate', 'loan_due_before_start')
  }
  if (onDemand && annualRatePpm) {
    throw invalidField('annualRatePpm', 'loan_interest_needs_dates')
  }
}

const checkTerms = (terms: LoanTerms, today: string) => {
  const { amountMinor, currency, startDate, priorPayments = [] } = terms
  checkAmount('amountMinor', amountMinor, currency)
  checkAmount('lateFeeMinor', terms.lateFeeMinor, currency, { allowZero: true })
  checkAmount('installmentMinor', terms.installmentMinor ?? 1, currency)
  checkDates(terms)
  if (beganOutside(terms) && startDate > today) {
    throw invalidField('startDate', 'loan_day_in_future')
  }
  priorPayments.forEach((payment, position) => {
    checkAmount(`priorPayments.${position}.amountMinor`, payment.amountMinor, currency)
    checkPaidOn(`priorPayments.${position}.paidOn`, payment.paidOn, startDate, today)
  })
}

/** The charges of an offer. Without a first due date, the first falls one interval after the start date. */
export const scheduleOffer = (terms: LoanTerms) => {
  const { amountMinor, currency, startDate, lateFeeMinor, graceDays } = terms
  const interval = (!terms.dueDate && terms.interval) || 'month'
  const firstDueDate = terms.dueDate ?? terms.firstDueDate
  const countsFrom = firstDueDate ?? startDate
  const rate = rateOf(terms.annualRatePpm, interval)
  const { charges, paymentMinor } = buildCharges({
    principalMinor: amountMinor,
    currency,
    grid: terms.onDemand ? undefined : { countsFrom, interval },
    slots: [firstDueDate ? 0 : 1],
    count: terms.installmentCount,
    paymentMinor: terms.installmentMinor,
    maxCount: MAX_INSTALLMENTS,
    rate,
    from: startDate,
    lateFeeMinor,
    graceDays,
  })
  return { charges, rate, rhythm: terms.onDemand ? undefined : defined({ countsFrom, paymentMinor }) }
}

/** Drafts a loan and sends it. Refuses terms that make no loan, naming the field at fault. */
export const offerLoan = (creatorRole: LoanRole, terms: LoanTerms, timeZone: string, today: string): LoanRecord => {
  checkTerms(terms, today)
  const entries = (terms.priorPayments ?? []).map(({ amountMinor, paidOn }, n): LedgerEntry =>
    ({ type: 'paid', id: `prior-${n}`, source: 'prior', amountMinor, paidOn, on: today }))
  const loan = defined<LoanRecord>({
    creatorRole,
    state: 'pending',
    terms: defined(terms),
    termsVersion: 1,
    timeZone,
    offeredOn: today,
    ...scheduleOffer(terms),
    entries,
    fundsDisputed: false,
  })
  if (entries.length > 0 && payableNow(loanStanding(loan, today)) <= 0) {
    throw invalidField(`priorPayments.${entries.length - 1}.amountMinor`, 'loan_prior_too_much')
  }
  return loan
}

/** What an offer's reader will see. */
export const previewOffer = (terms: LoanTerms, today: string) => loanStanding(offerLoan('lender', terms, 'UTC', today), today)

/** The offer that an edit puts in a pending one's place. */
export const editOffer = (loan: LoanRecord, body: LoanMoveBody<'edit'>, today: string) => {
  const { termsVersion: _seen, firstDueDate: newFirst, ...edited } = body
  const { dueDate, firstDueDate, installmentCount, installmentMinor, interval, onDemand, ...rest } = loan.terms
  // Giving one kind of schedule drops the others.
  const repeats = edited.installmentCount !== undefined || edited.installmentMinor !== undefined
  const repeating = { interval, firstDueDate: newFirst === null ? undefined : newFirst ?? firstDueDate }
  const kept = repeats ? repeating : { ...repeating, dueDate, installmentCount, installmentMinor, onDemand }
  const terms = { ...rest, ...!edited.dueDate && !edited.onDemand && kept, ...defined(edited) }
  const offer = offerLoan(loan.creatorRole, terms, loan.timeZone, today)

  // A second edit must not hide the first from a reader who has seen neither.
  const [before, after, earliest] = [loan.terms, offer.terms, loan.earlierTerms ?? loan.terms]
  const names = Object.keys({ ...earliest, ...before, ...after }) as (keyof LoanTerms)[]
  const isChanged = (name: keyof LoanTerms) => JSON.stringify(before[name]) !== JSON.stringify(after[name])
  const earlierTerms = defined(Object.fromEntries(names.map((name) => [name, (isChanged(name) ? before : earliest)[name]])) as LoanTerms)
  return { rate: undefined, rhythm: undefined, ...offer, earlierTerms, termsVersion: loan.termsVersion + 1 }
}
