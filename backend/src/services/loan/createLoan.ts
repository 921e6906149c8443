import { invalidField, type NewLoan } from '@slr/contract'
import { dayIn, isTimeZone, offerLoan } from '@slr/rules'
import type { LoanDeal } from '@/models/Loan'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { recordEvent } from '@/services/deal/recordEvent'
import { admitNewDeal } from '@/services/deal/requireDealRoom'
import { insertDeal } from '@/services/deal/saveDeal'
import { createInvite } from '@/services/invite/createInvite'
import { findCounterparty } from '@/services/user/directory'
import { newId } from '@/utils/tokens'
import { loanFactsAt } from './findLoan'
import { dealFieldsOf } from './saveLoan'

/** Makes a loan and sends it to a person, or makes the link that someone can join it by. */
export const createLoan = async (tx: Tx, creator: UserRecord, input: NewLoan) => {
  const { role, counterpartyUsername, shareLink = false, timeZone = creator.timeZone, ...terms } = input
  if (shareLink === Boolean(counterpartyUsername)) {
    throw invalidField('counterpartyUsername', 'loan_needs_counterparty')
  }
  if (!isTimeZone(timeZone)) {
    throw invalidField('timeZone', 'bad_time_zone')
  }
  const offer = offerLoan(role, terms, timeZone, dayIn(tx.now, timeZone))
  const other = counterpartyUsername && await findCounterparty('counterpartyUsername', counterpartyUsername, creator._id)
  const parties = other ? [creator._id, other._id] : [creator._id]
  await admitNewDeal(tx, creator, parties)

  const _id = newId()
  const invite = shareLink ? createInvite(tx, 'loan', _id, creator._id) : undefined
  const link = invite && { id: invite._id, token: invite.token, expiresAt: invite.expiresAt }
  const people = { creatorId: creator._id, creatorRole: role, parties, invite: link }
  const facts = loanFactsAt(offer, tx.now)
  const loan = insertDeal<LoanDeal>(tx, {
    _id,
    kind: 'loan',
    ...offer,
    ...people,
    ...dealFieldsOf(people, facts),
    signedBy: [],
    recurringOverdue: false,
  })
  await recordEvent(tx, loan, 'loan_offered', creator._id, { amountMinor: terms.amountMinor, currency: terms.currency })
  return { loan, facts }
}
