import { isPaymentPaused, paysOnLoan, paysOnRental } from '@slr/rules'
import type { DealRecord } from '@/models/Deal'
import type { LoanDeal } from '@/models/Loan'
import { PayTo } from '@/models/PayTo'
import type { RentalRecord } from '@/models/Rental'
import { readById, type Tx } from '@/models/transaction'
import { findDeal, otherParty } from '@/services/deal/findDeal'
import { behaviourOf } from '@/services/deal/kinds'
import { roleIn } from '@/services/loan/findLoan'
import { clock } from '@/utils/clock'

export const readPayToVersions = async (userId: string, tx?: Tx) => (await readById(PayTo, userId, tx))?.versions ?? []

/** Whether this party has agreed to pay the other, and may still have to. */
export const hasAgreedToPay = (deal: DealRecord, userId: string) => {
  if (deal.restraints && isPaymentPaused(deal.kind, behaviourOf(deal.kind).stage(deal, clock.now()), deal.restraints)) {
    return false
  }
  if (deal.kind === 'loan') {
    const loan = deal as LoanDeal
    return paysOnLoan(roleIn(loan, userId), loan.state)
  }
  const rental = deal as RentalRecord
  return rental.open && paysOnRental(userId === rental.ownerId ? 'owner' : 'renter', rental, rental.outcome === 'cancelled')
}

const versionsShownTo = async (deal: DealRecord, payerId: string, tx?: Tx) => {
  const receiverId = otherParty(deal, payerId)
  return receiverId && hasAgreedToPay(deal, payerId) ? readPayToVersions(receiverId, tx) : []
}

/** How a party is to pay the other, and whether that has changed since their deal began. */
export const readPayToOnDeal = async (id: string, payerId: string) => {
  const deal = await findDeal(id, payerId)
  const [version] = await versionsShownTo(deal, payerId)
  return { version, isChanged: version !== undefined && version.at > deal.createdAt }
}

/** The lines that a payer had on screen, for their mark to keep. They come from here and not from the payer, who could make them up. */
export const payLinesShown = async (tx: Tx, deal: DealRecord, payerId: string, payToId?: string) => {
  const lines = payToId ? (await versionsShownTo(deal, payerId, tx)).find(({ id }) => id === payToId)?.lines : undefined
  return lines?.length ? lines : undefined
}
