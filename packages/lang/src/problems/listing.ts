import { definePhrases } from '../defineTexts'

export const listingProblems = definePhrases({
  en: {},
  fr: {},
})
