import { definePhrases } from '../defineTexts'

export const accountProblems = definePhrases({
  en: {},
  fr: {},
})
