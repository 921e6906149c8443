import type { mongo, QueryOptions } from 'mongoose'
import { z } from 'zod'
import type { RentalListQuery } from '@slr/contract'
import { dayIn, figuresHoldOn, isRentCollected, rentalFacts, summarizeRental, type RentalFigures } from '@slr/rules'
import { Deal } from '@/models/Deal'
import { Rental, type RentalRecord } from '@/models/Rental'
import { readById } from '@/models/transaction'
import { notHiddenBy } from '@/services/deal/hideDeal'
import { clock } from '@/utils/clock'
import { readCursor, toPage } from '@/utils/paging'

const fields = [
  'parties',
  'listingId',
  'ownerId',
  'renterId',
  'title',
  'type',
  'photoKey',
  'startDate',
  'endDate',
  'timeZone',
  'priceMinor',
  'rentChanges',
  'currency',
  'period',
  'billing',
  'totalMinor',
  'depositMinor',
  'termsVersion',
  'step',
  'outcome',
  'offered',
  'departed',
  'restraints',
  'place',
  'summary',
  'createdAt',
  'updatedAt',
] as const
const projection = Object.fromEntries(fields.map((field) => [field, 1]))

type Brief = Pick<RentalRecord, '_id' | (typeof fields)[number]>

/** A rental with today's figures, and without its ledger. */
export interface BriefRental {
  rental: Brief
  figures: RentalFigures
  today: string
}

const readBriefs = (userId: string, filter: mongo.Document, options: QueryOptions = {}) =>
  Deal.find({ parties: userId, kind: 'rental', ...filter }, projection, options).lean<Brief[]>()

/** Only a rental whose summary time has overtaken, and which has not woken yet, is read whole. */
const withFigures = async (rental: Brief): Promise<BriefRental[]> => {
  const now = clock.now()
  const today = dayIn(now, rental.timeZone)
  if (rental.summary && figuresHoldOn(rental.summary, today)) {
    return [{ rental, figures: rental.summary, today }]
  }
  const whole = await readById(Rental, rental._id)
  const facts = whole && rentalFacts(whole, now)
  return facts ? [{ rental: facts.rental, figures: summarizeRental(facts), today }] : []
}

const allWithFigures = async (rentals: Brief[]) => (await Promise.all(rentals.map(withFigures))).flat()

const position = z.tuple([z.number(), z.string()])

export const listRentals = async (userId: string, { role, listingId, cursor, limit }: RentalListQuery) => {
  const [place, id] = readCursor(cursor, position) ?? []
  const rentals = await readBriefs(userId, {
    ...notHiddenBy(userId),
    ...role && { [`${role}Id`]: userId },
    ...listingId && { listingId },
    ...id && { place: { $gte: place }, $nor: [{ place, _id: { $lte: id } }] },
  }, { sort: { place: 1, _id: 1 }, limit: limit + 1 })
  const page = toPage<Brief>(rentals, limit, (rental) => [rental.place, rental._id])
  return { ...page, items: await allWithFigures(page.items) }
}

/** The rent that a person still has to pay or to receive, on each rental that is under way. */
export const readRentBalances = async (userId: string) => {
  const rentals = await allWithFigures(await readBriefs(userId, { open: true, step: { $ne: 'requested' } }))
  return rentals.flatMap((brief) => {
    const { rental: { ownerId, renterId = '', currency }, figures: { balanceMinor } } = brief
    const side = ownerId === userId ? { role: 'lender', otherId: renterId } as const : { role: 'borrower', otherId: ownerId } as const
    return isRentCollected(brief) && balanceMinor > 0 ? [{ ...side, currency, balanceMinor }] : []
  })
}
