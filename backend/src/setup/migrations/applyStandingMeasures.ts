import { Block } from '@/models/Block'
import { Listing } from '@/models/Listing'
import { transact } from '@/models/transaction'
import { User } from '@/models/User'
import { applyBlock, restrainDeals } from '@/services/safety/restrainDeals'

/** Lets the suspensions, take-downs and blocks in force reach their deals. */
export const applyStandingMeasures = async () => {
  for await (const { _id } of User.find({ suspendedAt: { $exists: true } }, '_id').lean().cursor()) {
    await transact((tx) => restrainDeals(tx, { measure: 'suspension', userId: _id }))
  }
  for await (const { _id, ownerId } of Listing.find({ takenDownAt: { $exists: true } }, 'ownerId').lean().cursor()) {
    await transact((tx) => restrainDeals(tx, { measure: 'take_down', userId: ownerId, listingId: _id }))
  }
  for await (const { blockerId, blockedId } of Block.find().lean().cursor()) {
    await transact((tx) => applyBlock(tx, blockerId, blockedId))
  }
}
