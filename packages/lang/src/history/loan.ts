import { definePhrases } from '../defineTexts'

export const loanHistory = definePhrases({
  en: {},
  fr: {},
})
