import { Reminder } from '@/models/Reminder'
import { Rental } from '@/models/Rental'
import { clock } from '@/utils/clock'

/** Rentals had no reminders. This has the next pass look at each open one, from now on. */
export const planRentalReminders = async () => {
  const now = clock.now()
  const plan = (refId: string, targetUserId: string) => ({
    updateOne: {
      filter: { _id: `${refId}_${targetUserId}` },
      update: { $setOnInsert: { refId, targetUserId, kind: 'overdue_recurring' as const, nextAt: now, since: now, revision: 1 } },
      upsert: true,
    },
  })
  await Rental.find({ open: true }, { parties: 1 }).lean().cursor().eachAsync(
    (rentals) => Reminder.bulkWrite(rentals.flatMap(({ _id, parties }) => parties.map((userId) => plan(_id, userId)))),
    { batchSize: 500 },
  )
}
