import type { SuggestionQuery } from '@slr/contract'
import { featureKey, readSearch, searchText } from '@slr/rules'
import { findListed } from './browseListings'

const SAMPLE = 60
const MOST_SUGGESTIONS = 8

/** The commonest locations or features among the newest listings that match. They come from browse, so nothing private can be suggested. */
export const suggestValues = async (viewerId: string | undefined, { field, q }: SuggestionQuery) => {
  const { items } = await findListed(viewerId, { [field === 'features' ? 'tagWords' : field]: q, sort: 'newest', limit: SAMPLE })
  const pattern = readSearch(q)?.pattern
  const uses = new Map<string, number>()
  for (const text of items
    .map(({ card }) => card.parse())
    .flatMap((listing) => (field === 'location' ? listing.locationText : listing.features))) {
    uses.set(text, (uses.get(text) ?? 0) + 1)
  }
  const spellings = new Map<string, string>()
  for (const [text] of [...uses].toSorted(([, a], [, b]) => b - a)) {
    if (spellings.size < MOST_SUGGESTIONS && (!pattern || pattern.test(searchText(text))) && !spellings.has(featureKey(text))) {
      spellings.set(featureKey(text), text)
    }
  }
  return [...spellings.values()]
}
