import type { ListingFields } from '@slr/contract'

type ReviewedFacts = Pick<ListingFields, 'type' | 'locationText' | 'photoKeys'>

/** Whether an edit changes what an ownership reviewer checks. */
export const changesReviewedFacts = (before: ReviewedFacts, after: ReviewedFacts) =>
  before.type !== after.type
  || before.locationText !== after.locationText
  || before.photoKeys.length !== after.photoKeys.length
  || before.photoKeys.some((key) => !after.photoKeys.includes(key))

type PriceTerms = Pick<ListingFields, 'priceMinor' | 'currency' | 'period' | 'depositMinor'>

/** Whether an edit changes what a rental of the listing would cost. */
export const changesPrice = (before: PriceTerms, after: PriceTerms) =>
  (['priceMinor', 'currency', 'period', 'depositMinor'] as const).some((field) => before[field] !== after[field])
