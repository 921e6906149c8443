import type { Page, Rental, RentalSummary } from '@slr/contract'
import { dayIn, isRentalOpen, quoteRental, rentalActions, rentalOutcome, rentalTurns } from '@slr/rules'
import type { RentalRecord } from '@/models/Rental'
import type { UserRecord } from '@/models/User'
import type { Shown } from '@/services/deal/listDeals'
import { roleIn } from '@/services/rental/findRental'
import { readProtectedDetails } from '@/services/rental/readProtectedDetails'
import { recallUsers } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { mapPage } from '@/utils/paging'
import { profileIn } from './user'

const summarise = (rental: Shown<RentalRecord>, viewerId: string, users: Map<string, UserRecord>, today: string): RentalSummary => {
  const role = roleIn(rental, viewerId)
  return {
    id: rental._id,
    listingId: rental.listingId,
    ownerId: rental.ownerId,
    renterId: rental.renterId,
    role,
    owner: profileIn(users, rental.ownerId),
    renter: profileIn(users, rental.renterId),
    title: rental.title,
    type: rental.type,
    photoKey: rental.photoKey,
    locationText: rental.locationText,
    startDate: rental.startDate,
    endDate: rental.endDate,
    timeZone: rental.timeZone,
    priceMinor: rental.priceMinor,
    currency: rental.currency,
    period: rental.period,
    periods: quoteRental(rental, rental).periods,
    totalMinor: rental.totalMinor,
    depositMinor: rental.depositMinor,
    termsVersion: rental.termsVersion,
    signedBy: rental.signedBy,
    step: rental.step,
    outcome: rentalOutcome(rental, today),
    paymentDisputed: rental.paymentDisputed,
    depositOutcome: rental.depositOutcome,
    closingNote: rental.closingNote,
    message: rental.message,
    docIds: rental.docIds,
    proofIds: rental.proofIds,
    receiptIds: rental.receiptIds,
    agreementId: rental._id,
    actions: rentalActions(rental, role, today),
    waitingFor: rentalTurns(rental, today).map((turn) => turn.role),
    createdAt: rental.createdAt.toISOString(),
    updatedAt: rental.updatedAt.toISOString(),
  }
}

export const presentRental = async (rental: RentalRecord, viewerId: string): Promise<Rental> => {
  const [users, protectedDetails] = await Promise.all([recallUsers(rental.parties), readProtectedDetails(rental)])
  const today = dayIn(clock.now(), rental.timeZone)
  const seesDocuments = viewerId === rental.renterId || isRentalOpen(rental, today)
  const attachments = rental.attachments.filter(({ id }) => seesDocuments || !rental.docIds.includes(id))
  return { ...summarise(rental, viewerId, users, today), attachments, protectedDetails }
}

export const presentRentals = async (page: Page<Shown<RentalRecord>>, viewerId: string) => {
  const users = await recallUsers(page.items.flatMap((rental) => rental.parties))
  const now = clock.now()
  return mapPage(page, (rental) => summarise(rental, viewerId, users, dayIn(now, rental.timeZone)))
}
