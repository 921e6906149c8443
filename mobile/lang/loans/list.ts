import { defineTexts } from '@slr/lang'

/** The Loans tab. */
export const loanListTexts = defineTexts({
  en: {
    loans: 'Loans',
    request: 'Request money',
    lend: 'Lend money',
    empty: 'No loans yet',
    emptyHint: 'Agree on the terms once, and you both see the same record of every payment.',
    youOwe: 'You owe',
    owedToYou: 'You are owed',
    nothing: 'Nothing',
    byPerson: 'By person',
    youOweAmount: 'You owe %{amount}',
    owesYouAmount: 'Owes you %{amount}',
    groupPending: 'Waiting for approval',
    groupFunding: 'Waiting for the money',
    groupRepaying: 'Being repaid',
    groupClosed: 'Closed',
  },
  fr: {
    loans: 'Prêts',
    request: 'Emprunter',
    lend: 'Prêter',
    empty: 'Aucun prêt pour l’instant',
    emptyHint: 'Convenez une fois des conditions, et vous verrez tous les deux le même relevé de chaque paiement.',
    youOwe: 'Vous devez',
    owedToYou: 'On vous doit',
    nothing: 'Rien',
    byPerson: 'Par personne',
    youOweAmount: 'Vous devez %{amount}',
    owesYouAmount: 'Vous doit %{amount}',
    groupPending: 'En attente d’accord',
    groupFunding: 'En attente des fonds',
    groupRepaying: 'En cours de remboursement',
    groupClosed: 'Clos',
  },
})
