import { definePhrases } from '../defineTexts'

export const rentalProblems = definePhrases({
  en: {},
  fr: {},
})
