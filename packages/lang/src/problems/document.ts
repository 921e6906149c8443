import { definePhrases } from '../defineTexts'

export const documentProblems = definePhrases({
  en: {},
  fr: {},
})
