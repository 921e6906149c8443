import { definePhrases } from '../defineTexts'

export const notificationProblems = definePhrases({
  en: {},
  fr: {},
})
