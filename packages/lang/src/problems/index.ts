import { defineTexts } from '../defineTexts'
import { accountProblems } from './account'
import { boundsProblems } from './bounds'
import { commonProblems } from './common'
import { conversationProblems } from './conversation'
import { documentProblems } from './document'
import { listingProblems } from './listing'
import { loanProblems } from './loan'
import { notificationProblems } from './notification'
import { payingProblems } from './paying'
import { rentalProblems } from './rental'
import { trustProblems } from './trust'

const inLanguage = <L extends 'en' | 'fr'>(language: L) => ({
  ...commonProblems[language],
  ...accountProblems[language],
  ...boundsProblems[language],
  ...conversationProblems[language],
  ...documentProblems[language],
  ...listingProblems[language],
  ...loanProblems[language],
  ...notificationProblems[language],
  ...payingProblems[language],
  ...rentalProblems[language],
  ...trustProblems[language],
})

const en = inLanguage('en')
export type Problem = keyof typeof en

/** Why an input or a request was refused, in the same words on a form and in an API answer. */
export const problemTexts = defineTexts<Problem>({ en, fr: inLanguage('fr') })
