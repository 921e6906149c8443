import { definePhrases } from '../defineTexts'

export const rentalHistory = definePhrases({
  en: {},
  fr: {},
})
