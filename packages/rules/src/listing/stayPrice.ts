import { quoteRental, type DateRange, type Rate } from '../rental'

/** Above any price that can be stored, and still nine digits. */
const PRICE_CEILING = 999_999_999

/** The lowest price at which a stay costs `totalMinor` or more. It turns a bound on totals into one on an index of prices. */
export const priceReaching = (totalMinor: number, rate: Omit<Rate, 'priceMinor' | 'longStay'>, stay: DateRange) => {
  let [low, high] = [0, PRICE_CEILING]
  while (low < high) {
    const priceMinor = Math.floor((low + high) / 2)
    if (quoteRental({ ...rate, priceMinor }, stay).totalMinor >= totalMinor) {
      high = priceMinor
    } else {
      low = priceMinor + 1
    }
  }
  return low
}
