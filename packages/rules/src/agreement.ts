import { agreementTexts, loanTexts, productTexts, type Language } from '@slr/lang'
import { daysBetween, formatDay } from './calendar'
import { agreedCharges, sumOf } from './ledger'
import { beganOutside, formatRate, type LoanRecord } from './loan'
import { formatMoney } from './money'
import { isPaidEachPeriod, quoteRental, type StoredRental } from './rental'

type Key = Parameters<typeof agreementTexts>[1]

const wordsFor = (language: Language, currency: string) => ({
  t: (key: Key, values?: Record<string, string | number>) => agreementTexts(language, key, values),
  // The code is spelled out, because several currencies share a symbol.
  money: (minor: number) => {
    const amount = formatMoney(minor, currency, language)
    return amount.includes(currency) ? amount : `${amount} (${currency})`
  },
  day: (day: string) => formatDay(day, language, 'long'),
})

const compose = (language: Language, title: Key, timeZone: string, sections: [heading: Key, ...lines: string[]][]) => [
  agreementTexts(language, title),
  ...sections.map(([heading, ...lines]) => [agreementTexts(language, heading), ...lines].join('\n')),
  [
    agreementTexts(language, 'generalHeading'),
    agreementTexts(language, 'zone', { zone: timeZone }),
    agreementTexts(language, 'changes'),
    productTexts(language, 'disclaimer'),
  ].join('\n'),
].join('\n\n')

const loanInstallmentLines = (loan: LoanRecord, { t, money, day }: ReturnType<typeof wordsFor>) => {
  const { lateFeeMinor, graceDays } = loan.terms
  return agreedCharges(loan).filter(({ amountMinor }) => amountMinor > 0).map((charge) => {
    const { dueDate, graceEndsOn, amountMinor, interestMinor } = charge
    const values = { number: charge.id + 1, amount: money(amountMinor) }
    if (!dueDate || !graceEndsOn) {
      return t('undatedInstallment', values)
    }
    const dated = t('installment', { ...values, date: day(dueDate) })
    const installment = interestMinor
      ? t('split', { installment: dated, principal: money(amountMinor - interestMinor), interest: money(interestMinor) })
      : dated
    return charge.lateFeeMinor === lateFeeMinor && daysBetween(dueDate, graceEndsOn) === graceDays
      ? installment
      : t('ownFeeTerms', { installment, fee: money(charge.lateFeeMinor), lastDay: day(graceEndsOn) })
  })
}

/** A loan's agreement as plain text. It changes only when the terms do. */
export const loanAgreementText = (loan: LoanRecord, names: { lender: string, borrower: string }, language: Language) => {
  const { amountMinor, currency, startDate, annualRatePpm, onDemand, lateFeeMinor, graceDays, otherTerms, priorPayments = [] } = loan.terms
  const words = wordsFor(language, currency)
  const { t, money, day } = words
  const installments = loanInstallmentLines(loan, words)
  const charges = agreedCharges(loan)
  const interestMinor = sumOf(charges, (charge) => charge.interestMinor ?? 0)
  const isAdjusted = sumOf(charges, (charge) => charge.amountMinor) - interestMinor !== amountMinor

  const sections: (Parameters<typeof compose>[3][number] | false)[] = [
    ['partiesHeading', t('lender', { name: names.lender }), t('borrower', { name: names.borrower })],
    [
      'loanHeading',
      t(annualRatePpm ? 'loanWithInterest' : 'loanAmount', { amount: money(amountMinor), date: day(startDate) }),
      ...(loan.additions ?? []).map((more) => t('lentLater', { amount: money(more.amountMinor), date: day(more.on) })),
      ...priorPayments.map((payment) => t('priorPayment', { amount: money(payment.amountMinor), date: day(payment.paidOn) })),
    ],
    !!annualRatePpm && [
      'interestHeading',
      t('interest', {
        rate: formatRate(annualRatePpm, language),
        interest: money(interestMinor),
        total: money(amountMinor + interestMinor),
      }),
      ...(startDate < loan.offeredOn || beganOutside(loan.terms) ? [] : [t('interestStart')]),
      t('interestRules'),
      loanTexts(language, 'interestLaw'),
    ],
    [
      'repaymentHeading',
      ...onDemand ? [t('onDemand')] : [t('repayment', { count: installments.length }), ...installments],
      ...isAdjusted ? [t('adjusted')] : [],
      t('early'),
    ],
    !onDemand && ['lateHeading', t('grace', { count: graceDays }), lateFeeMinor > 0 ? t('fee', { fee: money(lateFeeMinor) }) : t('noFee')],
    // A blank line would end the section, and make the next of their lines a heading.
    !!otherTerms && ['otherHeading', ...otherTerms.split(/\s*[\r\n]\s*/)],
  ]
  return compose(language, 'loanTitle', loan.timeZone, sections.filter((section) => section !== false))
}

const rentLines = (rental: StoredRental, { t, money, day }: ReturnType<typeof wordsFor>) => {
  const { period, rentDay, graceDays, lateFeeMinor } = rental
  const [price, total] = [money(rental.priceMinor), money(rental.totalMinor)]
  if (!isPaidEachPeriod(rental)) {
    return [t(period, { count: quoteRental(rental, rental).periods, price, total })]
  }
  const [first] = agreedCharges(rental.ledger)
  return [
    t(period === 'week' ? 'rentEachWeek' : 'rentEachMonth', { price }),
    ...rentDay ? [t('rentDay', { day: rentDay })] : [],
    ...rental.rentChanges.map(({ from, priceMinor }) => t('newRent', { date: day(from), price: money(priceMinor) })),
    t('partPeriod'),
    t('rentTotal', { first: money(first?.amountMinor ?? 0), total }),
    lateFeeMinor > 0 ? t('rentFee', { count: graceDays, fee: money(lateFeeMinor) }) : t('noFee'),
  ]
}

/** A rental's agreement as plain text. It never holds the protected details. */
export const rentalAgreementText = (rental: StoredRental, names: { owner: string, renter: string }, language: Language) => {
  const words = wordsFor(language, rental.currency)
  const { t, money, day } = words
  const { startDate, endDate, pickUpTime, returnTime, houseRules, depositMinor } = rental
  const paidMinor = sumOf(rental.ledger.entries, (entry) => (entry.type === 'paid' && entry.source === 'prior' ? entry.amountMinor : 0))
  // A blank line would start a section, and so let the rules pass for other terms.
  const rules = houseRules?.split('\n').filter((line) => line.trim() !== '') ?? []

  return compose(language, 'rentalTitle', rental.timeZone, [
    ['partiesHeading', t('owner', { name: names.owner }), t('renter', { name: names.renter })],
    [
      'rentalHeading',
      t('subject', { title: rental.title, location: rental.locationText }),
      t(startDate === endDate ? 'sameDay' : 'dates', { start: day(startDate), end: day(endDate) }),
      ...pickUpTime ? [t('pickUpTime', { time: pickUpTime })] : [],
      ...returnTime ? [t('returnTime', { time: returnTime })] : [],
    ],
    [
      'priceHeading',
      ...rentLines(rental, words),
      depositMinor > 0 ? t('deposit', { deposit: money(depositMinor) }) : t('noDeposit'),
      paidMinor > 0 ? t('alreadyPaid', { amount: money(paidMinor) }) : t(isPaidEachPeriod(rental) ? 'orderEachPeriod' : 'order'),
    ],
    ...rules.length > 0 ? [['rulesHeading', ...rules] satisfies [Key, ...string[]]] : [],
  ])
}

/** Splits an agreement's text for display. Blank lines part the sections, and each starts with its heading. */
export const agreementOutline = (text: string) => {
  const [title = '', ...sections] = text.split('\n\n')
  return {
    title,
    sections: sections.map((section) => {
      const [heading = '', ...lines] = section.split('\n')
      return { heading, lines }
    }),
  }
}

/** The lines that a new version of an agreement drops and adds. */
export const agreementChanges = (before: string, after: string) => {
  const missingFrom = (text: string, other: string) => {
    const kept = new Set(other.split('\n'))
    return text.split('\n').filter((line) => !kept.has(line))
  }
  return { removed: missingFrom(before, after), added: missingFrom(after, before) }
}
