import { definePhrases } from '../defineTexts'

export const conversationProblems = definePhrases({
  en: {},
  fr: {},
})
