import { dealKindSchema, type Restraint } from '@slr/contract'
import { effectOf, type Measure } from '@slr/rules'
import { Deal, type DealRecord } from '@/models/Deal'
import { Notification } from '@/models/Notification'
import { readIn, type Tx } from '@/models/transaction'
import { behaviourOf } from '@/services/deal/kinds'
import { recordEvent } from '@/services/deal/recordEvent'
import { lockNewDealsOf, lockNewDealsWith } from '@/services/deal/requireDealRoom'
import { saveDeal } from '@/services/deal/saveDeal'
import { markRead } from '@/services/notification/history'
import { lockDates } from '@/services/reservation/reservations'

/** Whom staff have acted against, and for a take-down which listing. */
type Target = { measure: 'suspension', userId: string } | { measure: 'take_down', userId: string, listingId: string }

const events = {
  suspension: { ends: 'ended_by_suspension', bears: 'party_suspended', lifted: 'party_reinstated' },
  take_down: { ends: 'ended_by_take_down', bears: 'listing_withdrawn', lifted: 'listing_reinstated' },
} as const

const dealsOf = (tx: Tx, userId: string, filter: object) =>
  readIn(tx, Deal.find({ kind: { $in: dealKindSchema.options }, $and: [{ parties: userId }, filter] }).lean())

const touchedBy = (target: Target) => (target.measure === 'take_down' ? { kind: 'rental', listingId: target.listingId } : {})

const effectOn = (tx: Tx, measure: Measure, deal: DealRecord) => effectOf(measure, deal.kind, behaviourOf(deal.kind).stage(deal, tx.now))

/** News of it that is still unseen would otherwise be mailed, and ask for an answer or for money. */
const dropNews = (tx: Tx, deal: DealRecord, userIds: string[]) => userIds.forEach((userId) => markRead(tx, userId, { refId: deal._id }))

/** Ends what a block ends. The other person sees an ordinary refusal or cancellation. */
export const applyBlock = async (tx: Tx, blockerId: string, blockedId: string) => {
  lockNewDealsOf(tx, blockerId)
  lockNewDealsOf(tx, blockedId)
  for (const deal of await dealsOf(tx, blockerId, { parties: blockedId, open: true })) {
    const behaviour = behaviourOf(deal.kind)
    const effect = effectOn(tx, 'block', deal)
    if (effect === 'ends') {
      const outcome = deal.creatorId === blockerId ? 'cancelled' : 'declined'
      dropNews(tx, deal, deal.parties)
      await recordEvent(tx, await behaviour.end(tx, deal, outcome), `${deal.kind}_${outcome}`, blockerId)
    } else if (effect) {
      await behaviour.restrain(tx, deal, deal.restraints)
    }
  }
}

const matches = (target: Target) => ({ measure, userId }: Restraint) => measure === target.measure && userId === target.userId

/** Ends what a suspension or a take-down ends, marks what goes on, and tells the other parties. It is safe to repeat. */
export const restrainDeals = async (tx: Tx, target: Target) => {
  const { measure, userId } = target
  // A request that is being saved at this moment starts over, and meets the measure.
  if (target.measure === 'take_down') {
    lockDates(tx, target.listingId)
  } else {
    lockNewDealsOf(tx, userId)
    lockNewDealsWith(tx, userId)
  }
  for (const deal of await dealsOf(tx, userId, { ...touchedBy(target), open: true })) {
    const behaviour = behaviourOf(deal.kind)
    const { restraints = [] } = deal
    const effect = restraints.some(matches(target)) ? undefined : effectOn(tx, measure, deal)
    if (effect && effect !== 'goes_on') {
      dropNews(tx, deal, deal.parties)
    }
    if (effect === 'ends') {
      const ended = saveDeal(tx, await behaviour.end(tx, deal, 'cancelled'), { restraints: [{ measure, userId, ended: true }] })
      await recordEvent(tx, ended, events[measure].ends, userId)
    } else if (effect) {
      await recordEvent(tx, await behaviour.restrain(tx, deal, [...restraints, { measure, userId }]), events[measure].bears, userId)
    }
  }
}

/** Lifts a measure from the deals that outlived it, closed ones too, since a correction can reopen them. */
export const releaseDeals = async (tx: Tx, target: Target) => {
  const { measure, userId } = target
  const restrained = { ...touchedBy(target), restraints: { $elemMatch: { measure, userId, ended: { $exists: false } } } }
  for (const deal of await dealsOf(tx, userId, restrained)) {
    const left = deal.restraints?.filter((restraint) => !matches(target)(restraint))
    const restraints = left?.length ? left : undefined
    if (deal.open) {
      // A warning that quiet hours still hold is no longer true.
      const warning = { userId: { $in: deal.parties }, read: false, refId: deal._id, type: events[measure].bears, otherId: userId }
      tx.update(Notification, warning, { $set: { read: true } }, { many: true })
      await recordEvent(tx, await behaviourOf(deal.kind).restrain(tx, deal, restraints), events[measure].lifted, userId)
    } else {
      saveDeal(tx, deal, { restraints })
    }
  }
}
