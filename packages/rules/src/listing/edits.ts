import type { ListingFields } from '@slr/contract'
import { foldText } from './search'

/** What a reviewer holds an ownership document against. */
export type ReviewedFacts = Pick<ListingFields, 'type' | 'locationText' | 'photoKeys'>

const isOtherThing = (before: ReviewedFacts, after: ReviewedFacts) =>
  before.type !== after.type || foldText(before.locationText) !== foldText(after.locationText)

const countGone = (before: string[], after: string[]) => before.filter((key) => !after.includes(key)).length

/** Whether an edit changes what a reviewer would see, so that a decision taken before it is stale. */
export const changesReviewedFacts = (before: ReviewedFacts, after: ReviewedFacts) =>
  isOtherThing(before, after) || countGone(before.photoKeys, after.photoKeys) + countGone(after.photoKeys, before.photoKeys) > 0

/** Whether an edit costs the Owner-verified badge. Photos count from those approved, so swapping them one at a time does not keep it. */
export const clearsOwnerVerified = (approved: ReviewedFacts, after: ReviewedFacts) =>
  isOtherThing(approved, after) || countGone(approved.photoKeys, after.photoKeys) * 2 > approved.photoKeys.length

type PriceTerms = Pick<ListingFields, 'priceMinor' | 'currency' | 'period' | 'depositMinor'>

/** Whether an edit changes what a rental of the listing would cost. */
export const changesPrice = (before: PriceTerms, after: PriceTerms) =>
  (['priceMinor', 'currency', 'period', 'depositMinor'] as const).some((field) => before[field] !== after[field])
