import type { Loan, LoanAction } from '@slr/contract'
import { leadOf, type LeadRow } from '../deal'

const rows: LeadRow<LoanAction, 'correction' | 'marks' | 'dispute' | 'proposal' | 'settle_up'>[] = [
  { primary: 'approve', secondary: ['decline'] },
  { turn: 'confirm_payment', subject: 'marks' },
  { turn: 'review_correction', subject: 'correction' },
  { turn: 'review_terms', subject: 'proposal' },
  { turn: 'review_settle_up', subject: 'settle_up' },
  { turn: 'resolve_payment', subject: 'dispute', primary: 'paid' },
  { turn: 'send_funds', primary: 'funds-sent' },
  { secondary: ['funds-sent'] },
  { primary: 'funds-received', secondary: ['funds-not-received'] },
  { turn: 'resolve_funds', secondary: ['withdraw-funds', 'record'] },
  { primary: 'paid' },
  { secondary: ['record'] },
]

/** What a loan's screen leads with: the thing that waits for the viewer's answer, and the buttons that stay in view. */
export const loanLead = ({ actions, turns, viewerRole }: Pick<Loan, 'actions' | 'turns' | 'viewerRole'>) =>
  leadOf(rows, { actions, turns: turns.flatMap(({ role, turn }) => (role === viewerRole ? [turn] : [])) })
