import type { Page, Rental, RentalSummary } from '@slr/contract'
import {
  depositOf,
  depositOutcomeOf,
  dueTurns,
  entriesOf,
  heldByOwner,
  isBetween,
  isRentalLate,
  isRentalPaused,
  lendsDocuments,
  mayNudge,
  moveInLeft,
  previewProposal,
  quoteRental,
  rentalMoves,
  rentInstallments,
  rentOn,
  summarizeRental,
  type RentalFacts,
} from '@slr/rules'
import type { RentalRecord } from '@/models/Rental'
import type { UserRecord } from '@/models/User'
import { roleIn } from '@/services/rental/findRental'
import { countRivals } from '@/services/rental/listingRentals'
import type { BriefRental } from '@/services/rental/listRentals'
import { readProtectedDetails } from '@/services/rental/readProtectedDetails'
import { isStillOut } from '@/services/reservation/reservations'
import { recallUsers } from '@/services/user/directory'
import { trackRecordOf } from '@/services/user/trackRecord'
import { linkUrl } from './link'
import { partyProfileIn } from './user'

type Facts = RentalFacts<RentalRecord>

const isUnderReview = (rental: BriefRental['rental'], viewerId: string) =>
  isBetween(rental, 'requested', 'requested') && rental.ownerId === viewerId

const summarise = async (brief: BriefRental, viewerId: string, users: Map<string, UserRecord>): Promise<RentalSummary> => {
  const { rental, figures, today } = brief
  return {
    id: rental._id,
    listingId: rental.listingId,
    ownerId: rental.ownerId,
    renterId: rental.renterId,
    role: roleIn(rental, viewerId),
    owner: partyProfileIn(users, rental.ownerId),
    renter: rental.renterId ? partyProfileIn(users, rental.renterId) : undefined,
    title: rental.title,
    type: rental.type,
    photoKey: rental.photoKey,
    startDate: rental.startDate,
    endDate: rental.endDate,
    priceMinor: rental.priceMinor,
    rentMinor: rentOn(rental, today),
    currency: rental.currency,
    period: rental.period,
    billing: rental.billing,
    totalMinor: rental.totalMinor,
    depositMinor: rental.depositMinor,
    termsVersion: rental.termsVersion,
    step: rental.step,
    outcome: rental.outcome,
    open: figures.open,
    offered: !!rental.offered,
    late: isRentalLate(rental, today),
    rivals: isUnderReview(rental, viewerId) ? await countRivals(rental) : undefined,
    balanceMinor: figures.balanceMinor,
    overdueMinor: figures.overdueMinor,
    next: figures.next,
    waitingFor: figures.waitingFor,
    createdAt: rental.createdAt.toISOString(),
    updatedAt: rental.updatedAt.toISOString(),
  }
}

const filesOf = (facts: Facts, viewerId: string) => {
  const { rental: { documents, receipts: added, ledger, renterId }, standing } = facts
  const proofs = standing.payments.flatMap(({ files }) => files)
  const receipts = [...added, ...entriesOf(ledger, 'attached').flatMap(({ paymentId, files }) => (paymentId ? [] : files))]
  const opened = [...viewerId === renterId || lendsDocuments(facts) ? documents : [], ...proofs, ...receipts]
  const idsOf = (files: { id: string }[]) => [...new Set(files.map(({ id }) => id))]
  return {
    docIds: idsOf(documents),
    proofIds: idsOf(proofs),
    receiptIds: idsOf(receipts),
    attachments: [...new Map(opened.map((file) => [file.id, file])).values()],
  }
}

/** A rental as one of its parties sees it. */
export const presentRental = async (facts: Facts, viewerId: string): Promise<Rental> => {
  const { rental, standing, state, today } = facts
  const [users, protectedDetails, stillOut, trackRecord] = await Promise.all([
    recallUsers(rental.parties),
    readProtectedDetails(rental),
    isUnderReview(rental, viewerId) ? isStillOut(rental.listingId, today) : undefined,
    state === 'requested' && rental.creatorId !== viewerId ? trackRecordOf(rental.creatorId) : undefined,
  ])
  const turns = rentalMoves.turns(facts)
  const summary = await summarise({ rental, figures: summarizeRental(facts, turns), today }, viewerId, users)
  const { proposal, invite } = rental
  const suspended = !!users.get(viewerId)?.suspendedAt
  return {
    ...standing,
    ...summary,
    ...filesOf(facts, viewerId),
    installments: rentInstallments(facts),
    deposit: depositOf(standing),
    moveInMinor: moveInLeft(standing),
    heldMinor: heldByOwner(facts),
    locationText: rental.locationText,
    timeZone: rental.timeZone,
    periods: quoteRental(rental, rental).periods,
    rentDay: rental.rentDay,
    lateFeeMinor: rental.lateFeeMinor,
    graceDays: rental.graceDays,
    rentChanges: rental.rentChanges,
    pickUpTime: rental.pickUpTime,
    returnTime: rental.returnTime,
    houseRules: rental.houseRules,
    signedBy: rental.signedBy,
    paymentDisputed: state === 'agreement_signed' && standing.payments.some(({ disputed }) => disputed),
    handoverDisputed: !!rental.handoverDisputed,
    datesTaken: !!rental.datesTaken,
    stillOut,
    trackRecord,
    proposal: proposal && { ...proposal, ...previewProposal(rental, proposal, today) },
    conditions: rental.conditions,
    settlement: rental.settlement,
    earlierSettlements: rental.earlierSettlements,
    depositOutcome: depositOutcomeOf(rental),
    closingNote: rental.closingNote,
    message: rental.message,
    protectedDetails,
    agreementId: rental.renterId && rental._id,
    invite: invite && !rental.outcome
      ? { token: invite.token, url: linkUrl({ kind: 'invite', token: invite.token }), expiresAt: invite.expiresAt.toISOString() }
      : undefined,
    restraints: rental.restraints,
    paymentPaused: isRentalPaused(facts) || undefined,
    actions: rentalMoves.actions(facts, summary.role, { suspended }),
    turns: dueTurns(turns).map(({ role, turn }) => ({ role, turn })),
    canNudge: !suspended && mayNudge(turns, summary.role),
  }
}

export const presentRentals = async ({ items, nextCursor }: Page<BriefRental>, viewerId: string) => {
  const users = await recallUsers(items.flatMap(({ rental }) => rental.parties))
  return { items: await Promise.all(items.map((brief) => summarise(brief, viewerId, users))), nextCursor }
}
