import type { Rental, RentalSettlement, RentInstallment } from '@slr/contract'
import { productTexts, rentalTermTexts, type Language } from '@slr/lang'
import { byDueDate, describeRentalTerms, rentalChargeName, rentalStatus, settlementsOf, sumOf, writeRentDays } from '@slr/rules'
import { renderPdf, type PdfBlock } from '@/gateways/pdf'
import type { EventRecord } from '@/models/Event'
import { partyName, wordsFor, type Statement } from './statement'
import { ledgerRows, statementCsv, type CsvRow } from './statementCsv'
import { balanceBlocks, statementPdf } from './statementPdf'

type Fact = [label: string, value: string]

const statementOf = (rental: Rental, language: Language): Statement => {
  const { installments, deposit, outcome, step, open } = rental
  const running = step === 'requested' ? 'pending' : open ? 'repaying' : 'completed'
  return {
    deal: {
      ...rental,
      installments: [...deposit ? [deposit] : [], ...installments].sort(byDueDate),
      state: outcome ? 'cancelled' : running,
    },
    people: [rental.owner, rental.renter],
    language,
    nameOf: (line) => rentalChargeName(rental, line, language, language),
  }
}

const partiesOf = ({ ownerId, renterId }: Rental, statement: Statement) =>
  ({ owner: partyName(statement, ownerId, true), renter: partyName(statement, renterId, true) })

/** Who rents what from whom. The exact address is a protected detail, and no file holds those. */
const subjectOf = (rental: Rental, statement: Statement): Fact[] => {
  const t = rentalTermTexts.bind(null, statement.language)
  const { owner, renter } = partiesOf(rental, statement)
  return [[t('owner'), owner], [t('renter'), renter], [t('rented'), `${rental.title} (${rental.locationText})`]]
}

export const rentalStatementCsv = (rental: Rental, language: Language, locale?: string) => {
  const statement = statementOf(rental, language)
  const { deposit } = rental
  const nameRow = (row: CsvRow): CsvRow => {
    const rent = row.record === 'installment' && rental.installments.find(({ index }) => index === row.index)
    if (rent) {
      return { ...row, record: 'rent', note: `${rent.startDate}/${rent.endDate}` }
    }
    return row.record === 'installment' && row.index === deposit?.index ? { ...row, record: 'deposit' } : row
  }
  const settled = settlementsOf(rental).flatMap(({ on: date, answer: status, ...settlement }): CsvRow[] => [
    { record: 'kept', date, minor: settlement.keptMinor, status, note: settlement.note },
    { record: 'of_which_for_rent', date, minor: settlement.towardRentMinor },
    { record: 'given_back', date, minor: settlement.returnedMinor, status, note: settlement.answerNote },
  ])
  const rows = [
    { record: 'rental', date: rental.startDate, minor: rental.totalMinor, status: rental.outcome ?? rental.step, note: rental.title },
    ...ledgerRows(statement.deal).map(nameRow),
    ...settled.filter(({ minor }) => minor > 0),
  ]
  return statementCsv(rows, rental.currency, partiesOf(rental, statement), locale)
}

const settlementBlocks = (rental: Rental, statement: Statement, settlement: RentalSettlement): PdfBlock[] => {
  const { ownerId, renterId } = rental
  const t = rentalTermTexts.bind(null, statement.language)
  const { money, day } = wordsFor(statement)
  const { by, keptMinor, towardRentMinor, returnedMinor, note, answer, answerNote } = settlement
  const said = (id: string | undefined, words?: string) => words && t('reasonOf', { person: partyName(statement, id), note: words })
  const position = by === 'renter' ? t('ownStatement') : answer ? t(answer) : keptMinor > 0 && t('waiting')
  const amounts = [[t('kept'), keptMinor], [t('towardRent'), towardRentMinor], [t('givenBack'), returnedMinor]] as const
  return [
    { type: 'heading', text: t('settledOn', { date: day(settlement.on) }) },
    { type: 'facts', rows: amounts.filter(([, minor]) => minor > 0).map(([label, minor]) => [label, money(minor)]) },
    ...[said(by === 'owner' ? ownerId : renterId, note), position, said(renterId, answerNote)]
      .flatMap((text): PdfBlock[] => (text ? [{ type: 'paragraph', text }] : [])),
  ]
}

export const rentalStatementPdf = (rental: Rental, language: Language, events: EventRecord[]) => {
  const statement = statementOf(rental, language)
  const t = rentalTermTexts.bind(null, language)
  const words = wordsFor(statement)
  const state: Fact = [words.t('state'), t(rentalStatus(rental))]
  const held: PdfBlock = { type: 'facts', rows: [[t('held'), words.money(rental.heldMinor)]] }
  return statementPdf(statement, t('statement'), [
    { type: 'heading', text: words.term('terms') },
    { type: 'facts', rows: [...subjectOf(rental, statement), state, ...describeRentalTerms(rental, language, language)] },
    ...rental.outcome ? [] : balanceBlocks(statement, [t('rentAndDeposit'), words.money(rental.totalMinor + rental.depositMinor)]),
    ...rental.heldMinor > 0 && rental.open && !rental.settlement ? [held] : [],
    ...settlementsOf(rental).flatMap((settlement) => settlementBlocks(rental, statement, settlement)),
  ], events)
}

export const rentReceiptPdf = (rental: Rental, rent: RentInstallment, language: Language) => {
  const statement = statementOf(rental, language)
  const t = rentalTermTexts.bind(null, language)
  const { money, day, term, t: words } = wordsFor(statement)
  const feeMinor = rent.feeMinor - rent.waivedMinor
  const payments = rental.payments.flatMap(({ status, parts, paidOn }): Fact[] => {
    const minor = sumOf(parts, (part) => (status === 'confirmed' && part.index === rent.index ? part.principalMinor + part.feeMinor : 0))
    return minor > 0 ? [[t('paidOn', { date: day(paidOn) }), money(minor)]] : []
  })
  const charged: Fact[] = [[t('rent'), money(rent.amountMinor)], ...feeMinor > 0 ? [[term('lateFee'), money(feeMinor)] satisfies Fact] : []]
  // Whoever a tenant shows it to wants the address, so the owner gets a line to write it on.
  const address: Fact[] = rental.type === 'place' ? [[t('address'), '_'.repeat(40)]] : []
  const period: Fact = [t('period'), writeRentDays(rent, language)]
  return renderPdf({
    title: t('receipt'),
    subtitle: words('subtitle', { date: day(rental.today), id: rental.id }),
    footer: productTexts(language, 'disclaimer'),
    language,
    blocks: [
      { type: 'facts', rows: [...subjectOf(rental, statement), ...address, period, ...charged, ...payments] },
      { type: 'paragraph', text: t('received', { amount: money(rent.amountMinor) }) },
      { type: 'paragraph', text: t('receiptNote') },
    ],
  })
}
