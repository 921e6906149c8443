import type { Loan } from '@slr/contract'
import { describeLoanTerms, hasLoanBalance } from '@slr/rules'
import type { EventRecord } from '@/models/Event'
import { partyName, wordsFor, type Statement } from './statement'
import { ledgerRows, statementCsv } from './statementCsv'
import { balanceBlocks, statementPdf } from './statementPdf'

const partiesOf = (statement: Statement<Loan>) =>
  ({ lender: partyName(statement, statement.deal.lenderId, true), borrower: partyName(statement, statement.deal.borrowerId, true) })

export const loanStatementCsv = (statement: Statement<Loan>, locale?: string) => {
  const { deal: loan } = statement
  const rows = [
    { record: 'loan', date: loan.startDate, minor: loan.amountMinor, status: loan.state, note: loan.title },
    ...(loan.additions ?? []).map(({ on, amountMinor }) => ({ record: 'of_which_lent_later', date: on, minor: amountMinor })),
    ...ledgerRows(loan),
  ]
  return statementCsv(rows, loan.currency, partiesOf(statement), locale)
}

export const loanStatementPdf = (statement: Statement<Loan>, events: EventRecord[]) => {
  const { deal: loan, language } = statement
  const { t, term, money } = wordsFor(statement)
  const { lender, borrower } = partiesOf(statement)
  const state = (loan.closedAlone && 'closed_alone') || (loan.fundsDisputed ? 'disputed' : loan.state)
  const rows: [string, string][] = [
    [term('lender'), lender],
    [term('borrower'), borrower],
    ...(loan.title ? [[term('purpose'), loan.title] satisfies [string, string]] : []),
    [t('state'), term(state)],
    ...describeLoanTerms(loan, language, language),
  ]
  const balance = hasLoanBalance(loan.state) ? balanceBlocks(statement, [term('amount'), money(loan.amountMinor)]) : []
  return statementPdf(statement, t('title'), [{ type: 'heading', text: term('terms') }, { type: 'facts', rows }, ...balance], events)
}
