import { invalidField, type ListingFields } from '@slr/contract'
import { checkAmount, isCurrency } from '../money'

type ReviewedFacts = Pick<ListingFields, 'type' | 'locationText' | 'photoKeys'>

/** Whether an edit changes what an ownership reviewer checks. */
export const changesReviewedFacts = (before: ReviewedFacts, after: ReviewedFacts) =>
  before.type !== after.type
  || before.locationText !== after.locationText
  || before.photoKeys.length !== after.photoKeys.length
  || before.photoKeys.some((key) => !after.photoKeys.includes(key))

const differs = (one: unknown, other: unknown) => JSON.stringify(one) !== JSON.stringify(other)

/** The fields in which one version of a listing differs from an earlier one. */
export const editedFields = <Fields extends object>(before: Fields, after: Fields) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => differs(before[name as keyof Fields], value))) as Partial<Fields>

const priceFields = [
  'priceMinor',
  'currency',
  'period',
  'depositMinor',
  'billing',
  'rentDay',
  'lateFeeMinor',
  'graceDays',
  'longStay',
] as const
type PriceTerms = Pick<ListingFields, (typeof priceFields)[number]>

/** Whether an edit changes what a rental of the listing would cost, or when. */
export const changesPrice = (before: PriceTerms, after: PriceTerms) => priceFields.some((field) => differs(before[field], after[field]))

type Billing = Pick<ListingFields, 'period' | 'billing' | 'rentDay'>

/** As much of a billing as its period allows: a daily price is paid up front, and only monthly rent has a rent day. */
export const billingWithin = ({ period, billing, rentDay }: Billing): Omit<Billing, 'period'> => ({
  billing: period === 'day' ? 'upfront' : billing,
  rentDay: period === 'month' && billing === 'each_period' ? rentDay : null,
})

/** Refuses a price that cannot be charged. */
export const checkListingPrice = ({ currency, priceMinor, depositMinor, lateFeeMinor, longStay }: PriceTerms) => {
  if (!isCurrency(currency)) {
    throw invalidField('currency', 'currency_unknown')
  }
  checkAmount('priceMinor', priceMinor, currency)
  checkAmount('depositMinor', depositMinor, currency, { allowZero: true })
  checkAmount('lateFeeMinor', lateFeeMinor, currency, { allowZero: true })
  if (longStay) {
    checkAmount('longStay.priceMinor', longStay.priceMinor, currency)
    if (longStay.priceMinor >= priceMinor) {
      throw invalidField('longStay.priceMinor', 'listing_long_stay_dearer')
    }
  }
}
