import type { Attachment, LedgerEntry } from '@slr/contract'
import { dayIn, defined, openingCharges, isRentalOut, storedFacts, type RentalTerms, type StoredRental } from '@slr/rules'
import { Event, type EventRecord } from '@/models/Event'
import { Rental, type RentalRecord } from '@/models/Rental'
import { Reservation } from '@/models/Reservation'
import { setOrUnset } from '@/models/transaction'
import { dealFieldsOf } from '@/services/rental/saveRental'
import { clock } from '@/utils/clock'

/** A rental as format 2 stored it. */
type Unledgered = Pick<RentalRecord, '_id' | 'ownerId' | 'step' | 'outcome' | 'termsVersion' | 'signedBy' | 'createdAt' | 'open'>
  & RentalTerms & {
    docIds: string[]
    receiptIds: string[]
    attachments: Attachment[]
  }

const ANSWERS: Partial<Record<string, 'confirmed' | 'not_received'>> = {
  rental_payment_confirmed: 'confirmed',
  rental_payment_not_received: 'not_received',
}

/** Each proof was for the rent and the deposit together, as the renter's form showed them. */
const entriesOf = (rental: Unledgered, amountMinor: number, events: EventRecord[]) => {
  const entries: LedgerEntry[] = []
  let id = ''
  for (const { _id, type, at, data } of events) {
    const [on, status] = [dayIn(at, rental.timeZone), ANSWERS[type]]
    if (type === 'rental_payment_proof') {
      id = _id
      const files = rental.attachments.filter((file) => data.proofIds?.includes(file.id))
      entries.push({ type: 'paid', id, source: 'marked', index: 0, amountMinor, paidOn: on, files, on })
    } else if (status) {
      entries.push(defined({ type: 'answered', id, status, note: data.note ?? undefined, on }))
    }
  }
  return entries
}

const giveLedger = async (old: Unledgered) => {
  const events = await Event.find({ refId: old._id }).sort({ _id: 1 }).lean()
  const terms = { billing: 'upfront', lateFeeMinor: 0, graceDays: 0 } as const
  const charged = openingCharges({ ...old, ...terms })
  const filesIn = (ids: string[]) => old.attachments.filter(({ id }) => ids.includes(id))
  const handover = events.find(({ type }) => type === 'rental_handover')
  const added = {
    ...terms,
    ...charged,
    ledger: { ...charged.ledger, entries: entriesOf(old, charged.totalMinor + old.depositMinor, events) },
    requestedOn: dayIn(old.createdAt, old.timeZone),
    answerBy: old.startDate,
    handedOverOn: handover && dayIn(handover.at, old.timeZone),
    documents: filesIn(old.docIds),
    receipts: filesIn(old.receiptIds),
    conditions: [],
    ...(old.outcome || old.step === 'closed') && { settledOutside: true as const },
  }
  const rental: StoredRental = { ...old, ...added }
  const { place, turns, summary } = dealFieldsOf(storedFacts(rental, clock.now()))
  if (isRentalOut(rental)) {
    await Reservation.updateOne({ _id: old._id }, { out: true, timeZone: old.timeZone })
  }
  // The wake-up job then applies what the calendar has changed, with its history and its news.
  const deal = { place, summary, ...old.open && { turns, waitingFor: turns.map(({ userId }) => userId), wakeAt: clock.now() } }
  const gone = { docIds: undefined, proofIds: undefined, receiptIds: undefined, attachments: undefined, paymentDisputed: undefined }
  await Rental.collection.updateOne({ _id: old._id as never }, setOrUnset(Object.entries({ ...added, ...deal, ...gone })))
}

/** Puts each stored rental's rent, deposit and payments on a ledger. All of them stay paid up front. */
export const rentalLedgers = async () => {
  for await (const old of Rental.collection.find<Unledgered>({ kind: 'rental', rents: { $exists: false } })) {
    await giveLedger(old)
  }
}
