import { historyTexts, productTexts, rentalLineOf, rentalTermTexts } from '@slr/lang'
import {
  compareDays,
  currencyDecimals,
  dayIn,
  describeFees,
  interestByYear,
  isLoanAbandoned,
  shownPaymentStatus,
  shownStatus,
} from '@slr/rules'
import { renderPdf, type PdfBlock } from '@/gateways/pdf'
import type { EventRecord } from '@/models/Event'
import { mapInSlices } from '@/utils/slices'
import { partyName, wordsFor, type Statement } from './statement'

type Fact = [label: string, value: string]

const ROWS_TOGETHER = 50

/** How the balance adds up, from `charged` on. */
export const balanceBlocks = (statement: Statement, charged: Fact): PdfBlock[] => {
  const { deal } = statement
  const { t, term, money } = wordsFor(statement)
  const ifAny = (label: string, minor: number): Fact[] => (minor > 0 ? [[label, money(minor)]] : [])
  const rows: Fact[] = [
    charged,
    ...ifAny(t('interestEarned'), deal.interestMinor),
    [t('fees'), money(deal.feesMinor)],
    [t('paid'), money(deal.paidMinor)],
    ...ifAny(term('forgiven'), deal.forgivenMinor),
    [term('leftToPay'), money(deal.balanceMinor)],
    ...ifAny(t('waiting'), deal.markedMinor),
    ...ifAny(t('overpaid'), deal.overpaidMinor),
    ...interestByYear(deal).flatMap(({ year, amountMinor }) => ifAny(t('interestPaid', { year }), amountMinor)),
  ]
  return [{ type: 'heading', text: t('balance') }, { type: 'facts', rows }]
}

const schedule = (statement: Statement): PdfBlock[] => {
  const { deal, nameOf } = statement
  const { t, term, money, day } = wordsFor(statement)
  const all: [title: string, amount: (line: (typeof deal.installments)[number]) => number, isShown?: boolean][] = [
    [term('amount'), (line) => line.amountMinor],
    [t('interestColumn'), (line) => line.interestMinor, deal.totalInterestMinor > 0],
    [term('lateFee'), (line) => line.feeMinor - line.waivedMinor],
    [t('paidColumn'), (line) => line.paidMinor],
    [term('forgiven'), (line) => line.forgivenMinor, deal.forgivenMinor > 0],
    [term('leftToPay'), (line) => (isLoanAbandoned(deal.state) ? 0 : line.owedMinor)],
  ]
  const amounts = all.filter(([, , isShown = true]) => isShown)
  // With more columns, there is no room for the currency in each cell.
  const isCrowded = amounts.length > 4
  const decimals = currencyDecimals(deal.currency)
  const plain = new Intl.NumberFormat(statement.language, { minimumFractionDigits: decimals })
  const cell = (minor: number) => (isCrowded ? plain.format(minor / 10 ** decimals) : money(minor))
  const onRight = [...amounts.map(([title]) => title), t('status')].map((title) => ({ title, weight: 4, align: 'right' as const }))
  return [{ type: 'heading', text: term('installments') + (isCrowded ? ` (${deal.currency})` : '') }, {
    type: 'table',
    columns: [
      nameOf ? { title: t('details'), weight: 9 } : { title: t('number'), weight: 1.5 },
      { title: term('dueDate'), weight: 4 },
      ...onRight,
    ],
    rows: deal.installments.map((line) =>
      [
        nameOf?.(line) ?? String(line.index + 1),
        day(line.dueDate),
        ...amounts.map(([, amount]) => cell(amount(line))),
        term(shownStatus(deal, line)),
      ]),
  }]
}

const payments = async (statement: Statement): Promise<PdfBlock[]> => {
  const { t, term, money, day } = wordsFor(statement)
  const rows = await mapInSlices(statement.deal.payments, ROWS_TOGETHER, (payment) => {
    const { paidOn, source, index, files, note, reason, claimed, amountMinor } = payment
    const details = [
      statement.nameOf ? rentalTermTexts(statement.language, `source_${source}`) : term(`source_${source}`),
      index !== undefined && !statement.nameOf && t('onInstallment', { number: index + 1 }),
      claimed && t('firstEntered', { amount: money(claimed.amountMinor), date: day(claimed.paidOn) }),
      files.length > 0 && t('files', { count: files.length }),
      reason,
      note,
    ]
    return [day(paidOn), details.filter(Boolean).join(' · '), money(amountMinor), term(shownPaymentStatus(statement.deal, payment))]
  })
  const amountAndStatus = [term('amount'), t('status')].map((title) => ({ title, weight: 1.1, align: 'right' as const }))
  return [
    { type: 'heading', text: term('payments') },
    rows.length > 0
      ? { type: 'table', columns: [{ title: t('date'), weight: 1 }, { title: t('details'), weight: 3.5 }, ...amountAndStatus], rows }
      : { type: 'paragraph', text: term('none') },
  ]
}

const dated = (statement: Statement, heading: string, lines: { day: string, text: string }[]): PdfBlock[] => {
  const { t, day } = wordsFor(statement)
  return [{ type: 'heading', text: heading }, {
    type: 'table',
    columns: [{ title: t('date'), weight: 1 }, { title: t('details'), weight: 6 }],
    rows: lines.sort((a, b) => compareDays(a.day, b.day)).map((line) => [day(line.day), line.text]),
  }]
}

const disagreements = (statement: Statement): PdfBlock[] => {
  const { t, money, day } = wordsFor(statement)
  const lines = statement.deal.disagreements.map(({ by, declinedOn, principalMinor, amountMinor = 0, paidOn, paymentId, note, answer }) => {
    const payment = statement.deal.payments.find(({ id }) => id === paymentId)
    const values = { party: t(by), amount: money(principalMinor ?? amountMinor), date: day(paidOn) }
    const subject = payment ? t('thePayment', { amount: money(payment.amountMinor), date: day(payment.paidOn) }) : t('theRelief')
    const claim = principalMinor === undefined
      ? t(amountMinor > 0 ? 'saysWas' : 'saysNever', { ...values, subject })
      : t('saysLent', values)
    return { day: declinedOn, text: [claim, note, t('notAgreed'), answer].filter(Boolean).join('\n') }
  })
  return lines.length > 0 ? dated(statement, t('disagreements'), lines) : []
}

const history = async (statement: Statement, events: EventRecord[]): Promise<PdfBlock[]> => {
  const { deal, language, nameOf } = statement
  const { term, money, day } = wordsFor(statement)
  const moves = await mapInSlices(events, ROWS_TOGETHER, ({ type, actorId, at, data }) => {
    const line = historyTexts(language, nameOf ? rentalLineOf(type) : type, {
      actor: partyName(statement, actorId),
      amount: money(data.amountMinor ?? 0, data.currency),
      date: day(data.date),
      number: (data.index ?? 0) + 1,
      version: data.termsVersion ?? '',
    })
    return { day: dayIn(at, deal.timeZone), text: data.note ? `${line}\n${data.note}` : line }
  })
  const fees = nameOf
    ? deal.installments.flatMap((line) =>
        (line.feeAddedOn ? [{ day: line.feeAddedOn, text: `${term('lateFee')}: ${money(line.feeMinor)} (${nameOf(line)})` }] : []))
    : describeFees(deal, language, language)
  return dated(statement, term('history'), [...fees, ...moves])
}

/** A deal's own `overview`, followed by its schedule, payments, disagreements and history. */
export const statementPdf = async (statement: Statement, title: string, overview: PdfBlock[], events: EventRecord[]) => {
  const { deal, language } = statement
  const { t, day } = wordsFor(statement)
  return renderPdf({
    title,
    subtitle: t('subtitle', { date: day(deal.today), id: deal.id }),
    footer: productTexts(language, 'disclaimer'),
    language,
    blocks: [overview, schedule(statement), await payments(statement), disagreements(statement), await history(statement, events)].flat(),
  })
}
