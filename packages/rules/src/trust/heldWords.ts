interface ListingWords {
  title: string
  description: string
  houseRules: string
  locationText: string
  features: string[]
}

const unspacedScripts = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/g

/** Words between single spaces, without case, accents or invisible characters. In scripts without spaces each character is a word. */
const spaced = (text: string) => ` ${text.normalize('NFKD').replace(/[\p{M}\p{Cf}]/gu, '').replace(unspacedScripts, ' $& ').toLowerCase()} `
  .replace(/[^\p{L}\p{N}]+/gu, ' ')

/** The words and phrases of an operator's list that stand, whole, in what a listing shows to others. */
export const heldWordsIn = (listing: ListingWords, list: readonly string[]) => {
  const { title, description, houseRules, locationText, features } = listing
  const texts = list.length > 0 ? [title, description, houseRules, locationText, ...features].map(spaced) : []
  return list.filter((entry) => {
    const phrase = spaced(entry)
    return phrase !== ' ' && texts.some((text) => text.includes(phrase))
  })
}
