import { defineTexts } from './defineTexts'

/** What deleting an account does, in the same words in the app and on the web page. */
export const deletionTexts = defineTexts({
  en: {
    question: 'Delete your account?',
    final: 'This happens at once and cannot be undone.',
    confirm: 'Delete my account',
    erased: 'What is erased',
    erasedProfile: 'Your profile, email address, devices and sign-ins',
    erasedListings: 'Your listings and their photos',
    erasedDocuments: 'Your identity, licence and ownership documents',
    erasedSupport: 'Your Pro plan and your support chat',
    kept: 'What the other person keeps',
    keptRecords: 'Each shared loan and rental, with its payments, proofs and history',
    keptAgreements: 'Agreements, with your username and the name that you signed',
    keptChat: 'Chat messages, shown as from “Deleted account”',
    open: 'Before you go',
    openRequests: 'Rentals that have not been handed over are cancelled, and so are loans whose money has not been sent.',
    openDebts: 'Deleting your account settles nothing that you owe or are owed. Save the statements that you need first.',
    openMeasures: 'A suspension outlasts the account, and so does any report that our staff have yet to settle.',
    openUsername: 'Nobody can take your username again, not even you.',
  },
  fr: {
    question: 'Supprimer votre compte ?',
    final: 'La suppression est immédiate et définitive.',
    confirm: 'Supprimer mon compte',
    erased: 'Ce qui est effacé',
    erasedProfile: 'Votre profil, votre adresse e-mail, vos appareils et vos connexions',
    erasedListings: 'Vos annonces et leurs photos',
    erasedDocuments: 'Vos pièces d’identité, permis et justificatifs de propriété',
    erasedSupport: 'Votre offre Pro et vos échanges avec l’assistance',
    kept: 'Ce que l’autre personne conserve',
    keptRecords: 'Chaque prêt et location en commun, avec ses paiements, justificatifs et son historique',
    keptAgreements: 'Les accords, avec votre nom d’utilisateur et le nom de votre signature',
    keptChat: 'Les messages, attribués à « Compte supprimé »',
    open: 'Avant de partir',
    openRequests: 'Les locations dont la remise n’a pas eu lieu sont annulées, ainsi que les prêts dont l’argent n’a pas été envoyé.',
    openDebts:
      'Supprimer votre compte ne règle rien de ce que vous devez ou de ce qui vous est dû. Enregistrez d’abord les relevés utiles.',
    openMeasures: 'Une suspension survit au compte, comme tout signalement que notre équipe n’a pas encore traité.',
    openUsername: 'Personne ne pourra reprendre votre nom d’utilisateur, pas même vous.',
  },
})

export const deletionFacts = [
  { heading: 'erased', lines: ['erasedProfile', 'erasedListings', 'erasedDocuments', 'erasedSupport'] },
  { heading: 'kept', lines: ['keptRecords', 'keptAgreements', 'keptChat'] },
  { heading: 'open', lines: ['openRequests', 'openDebts', 'openMeasures', 'openUsername'] },
] as const
