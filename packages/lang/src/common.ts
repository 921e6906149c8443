import { defineTexts } from './defineTexts'

/** Words that the app, the pages and the documents all use. */
export const productTexts = defineTexts({
  en: {
    appName: 'Shared Loan Rental',
    disclaimer: 'Shared Loan Rental only keeps a record. It moves no money and is not a party to any arrangement between you.',
    deletedUser: 'Deleted account',
  },
  fr: {
    appName: 'Shared Loan Rental',
    disclaimer:
      'Shared Loan Rental tient seulement un registre. L’application ne transfère aucun argent et n’est partie à aucun accord entre vous.',
    deletedUser: 'Compte supprimé',
  },
})
