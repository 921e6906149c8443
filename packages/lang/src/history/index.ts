import { defineTexts } from '../defineTexts'
import { loanHistory } from './loan'
import { measureHistory } from './measures'
import { rentalHistory } from './rental'

/** One line for each event type. Placeholders: actor, amount, date, number, version and note. */
export const historyTexts = defineTexts({
  en: {
    ...loanHistory.en,
    ...rentalHistory.en,
    ...measureHistory.en,
    invite_claimed: '%{actor} joined through the link',
    nudged: '%{actor} sent a nudge',
    agreement_signed: '%{actor} signed version %{version} of the agreement',
    pay_to_changed: '%{actor} changed how to pay them',
    party_left: 'The other person deleted their account',
  },
  fr: {
    ...loanHistory.fr,
    ...rentalHistory.fr,
    ...measureHistory.fr,
    invite_claimed: '%{actor} a rejoint grâce au lien',
    nudged: '%{actor} a envoyé une relance',
    agreement_signed: '%{actor} a signé la version %{version} de l’accord',
    pay_to_changed: '%{actor} a changé ses coordonnées de paiement',
    party_left: 'L’autre personne a supprimé son compte',
  },
})

export { rentalLineOf } from './rental'
