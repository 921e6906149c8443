import type { SuggestionQuery } from '@slr/contract'
import { foldText, readSearch, searchText } from '@slr/rules'
import { findListed } from './browseListings'

const SAMPLE = 100
const MOST_SUGGESTIONS = 8

/** The commonest locations or features among the newest listings that match. They come from browse, so nothing private can be suggested. */
export const suggestValues = async (viewerId: string | undefined, { field, q }: SuggestionQuery) => {
  const { items } = await findListed(viewerId, { [field]: q, sort: 'newest', limit: SAMPLE })
  const pattern = readSearch(q)?.pattern
  const tally = new Map<string, { text: string, count: number }>()
  for (const text of items.flatMap((listing) => (field === 'location' ? listing.locationText : listing.features))) {
    if (!pattern || pattern.test(searchText(text))) {
      const entry = tally.get(foldText(text)) ?? { text, count: 0 }
      tally.set(foldText(text), { ...entry, count: entry.count + 1 })
    }
  }
  return [...tally.values()].toSorted((a, b) => b.count - a.count).slice(0, MOST_SUGGESTIONS).map(({ text }) => text)
}
