import { historyTexts, loanTexts, productTexts } from '@slr/lang'
import {
  compareDays,
  dayIn,
  describeFees,
  describeLoanTerms,
  formatDay,
  formatMoney,
  hasLoanBalance,
  isLoanAbandoned,
  shownPaymentStatus,
  shownStatus,
} from '@slr/rules'
import { renderPdf, type PdfBlock } from '@/gateways/pdf'
import { statementTexts } from '@/lang/statement'
import { partyName, type Statement } from './statement'

const wordsFor = ({ loan, language }: Statement) => ({
  t: statementTexts.bind(null, language),
  term: loanTexts.bind(null, language),
  money: (minor: number, currency = loan.currency) => formatMoney(minor, currency, language),
  day: (date: string) => formatDay(date, language),
})

const overview = (statement: Statement): PdfBlock[] => {
  const { loan, language } = statement
  const { t, term, money } = wordsFor(statement)
  const ifAny = (label: string, minor: number): [string, string][] => (minor > 0 ? [[label, money(minor)]] : [])
  const balance: PdfBlock[] = [
    { type: 'heading', text: t('balance') },
    {
      type: 'facts',
      rows: [
        [term('amount'), money(loan.amountMinor)],
        [t('fees'), money(loan.feesMinor)],
        [t('paid'), money(loan.paidMinor)],
        ...ifAny(term('forgiven'), loan.forgivenMinor),
        [term('leftToPay'), money(loan.balanceMinor)],
        ...ifAny(t('waiting'), loan.markedMinor),
        ...ifAny(t('overpaid'), loan.overpaidMinor),
      ],
    },
  ]
  return [
    { type: 'heading', text: term('terms') },
    {
      type: 'facts',
      rows: [
        [term('lender'), partyName(statement, loan.lenderId, true)],
        [term('borrower'), partyName(statement, loan.borrowerId, true)],
        ...(loan.title ? [[term('purpose'), loan.title] satisfies [string, string]] : []),
        [t('state'), term(loan.fundsDisputed ? 'disputed' : loan.state)],
        ...describeLoanTerms(loan, language, language),
      ],
    },
    ...(hasLoanBalance(loan.state) ? balance : []),
  ]
}

const schedule = (statement: Statement): PdfBlock[] => {
  const { loan } = statement
  const { t, term, money, day } = wordsFor(statement)
  const amounts = [term('amount'), term('lateFee'), t('paidColumn'), term('leftToPay')].map((title) => ({ title, weight: 4, align: 'right' as const }))
  return [{ type: 'heading', text: term('installments') }, {
    type: 'table',
    columns: [{ title: t('number'), weight: 1 }, { title: term('dueDate'), weight: 3.5 }, ...amounts, { title: t('status'), weight: 4, align: 'right' }],
    rows: loan.installments.map((line) => [
      String(line.index + 1),
      day(line.dueDate),
      ...[line.amountMinor, line.feeMinor - line.waivedMinor, line.paidMinor, isLoanAbandoned(loan.state) ? 0 : line.owedMinor].map((minor) => money(minor)),
      term(shownStatus(loan, line)),
    ]),
  }]
}

const payments = (statement: Statement): PdfBlock[] => {
  const { t, term, money, day } = wordsFor(statement)
  const rows = statement.loan.payments.map((payment) => {
    const { paidOn, source, files, note, amountMinor } = payment
    const details = [term(`source_${source}`), files.length > 0 && t('files', { count: files.length }), note].filter(Boolean).join(' · ')
    return [day(paidOn), details, money(amountMinor), term(shownPaymentStatus(statement.loan, payment))]
  })
  const amountAndStatus = [term('amount'), t('status')].map((title) => ({ title, weight: 1.1, align: 'right' as const }))
  return [
    { type: 'heading', text: term('payments') },
    rows.length > 0
      ? { type: 'table', columns: [{ title: t('date'), weight: 1 }, { title: t('details'), weight: 3.5 }, ...amountAndStatus], rows }
      : { type: 'paragraph', text: term('none') },
  ]
}

const history = (statement: Statement): PdfBlock[] => {
  const { loan, events, language } = statement
  const { t, term, money, day } = wordsFor(statement)
  const fees = describeFees(loan, language, language)
  const moves = events.map(({ type, actorId, at, data }) => {
    const line = historyTexts(language, type, {
      actor: partyName(statement, actorId),
      amount: money(data.amountMinor ?? 0, data.currency),
      date: data.date ? day(data.date) : '',
      number: (data.index ?? 0) + 1,
      version: data.termsVersion ?? '',
    })
    return { day: dayIn(at, loan.timeZone), text: data.note ? `${line}\n${data.note}` : line }
  })
  return [{ type: 'heading', text: term('history') }, {
    type: 'table',
    columns: [{ title: t('date'), weight: 1 }, { title: t('details'), weight: 6 }],
    rows: [...fees, ...moves].sort((a, b) => compareDays(a.day, b.day)).map((line) => [day(line.day), line.text]),
  }]
}

export const statementPdf = (statement: Statement) => {
  const { loan, language } = statement
  const { t, day } = wordsFor(statement)
  return renderPdf({
    title: t('title'),
    subtitle: t('subtitle', { date: day(loan.today), id: loan.id }),
    footer: productTexts(language, 'disclaimer'),
    language,
    blocks: [overview, schedule, payments, history].flatMap((section) => section(statement)),
  })
}
