import { definePhrases } from '../defineTexts'

export const loanProblems = definePhrases({
  en: {},
  fr: {},
})
