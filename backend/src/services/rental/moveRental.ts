import { advanceRental, dayIn, type RentalCommand } from '@slr/rules'
import type { RentalRecord } from '@/models/Rental'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { recordEvent } from '@/services/deal/recordEvent'
import { requireDealRoom } from '@/services/deal/requireDealRoom'
import { attachDocuments } from '@/services/document'
import { findRental, roleIn } from './findRental'
import { saveRental } from './saveRental'

const attachFiles = async (tx: Tx, rental: RentalRecord, ownerId: string, command: RentalCommand) => {
  if (command.action !== 'payment_proof' && command.action !== 'add_receipt') {
    return rental
  }
  const [field, ids] = command.action === 'payment_proof' ? ['proofIds', command.proofIds] : ['receiptIds', command.receiptIds]
  const added = await attachDocuments(tx, { ownerId, ids, kinds: ['proof', 'receipt', 'other'], refId: rental._id, field })
  return { ...rental, attachments: [...rental.attachments.filter(({ id }) => !ids.includes(id)), ...added] }
}

/** Makes one party's move, with its line of history. */
export const moveRental = async (tx: Tx, id: string, user: UserRecord, command: RentalCommand) => {
  const before = await findRental(id, user._id, tx)
  const { rental, event } = advanceRental(before, command, roleIn(before, user._id), dayIn(tx.now, before.timeZone))
  const saved = await saveRental(tx, before, await attachFiles(tx, rental, user._id, command))
  // After the dates, so that nobody is sent to upgrade for a request that could not be approved anyway.
  if (command.action === 'approve') {
    await requireDealRoom(tx, user)
  }
  await recordEvent(tx, saved, event.type, user._id, event.data)
  return saved
}
