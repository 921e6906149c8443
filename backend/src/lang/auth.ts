import { defineTexts } from '@slr/lang'

export const authTexts = defineTexts({
  en: {
    signInSubject: 'Your sign-in link for Shared Loan Rental',
    signInLead: 'Open this link to sign in to Shared Loan Rental:',
    deleteSubject: 'Delete your Shared Loan Rental account',
    deleteLead: 'Open this link to see what deletion removes, and to confirm it:',
    code: 'Or type this code in the app: %{code}',
    forAccount: 'For the account @%{username}:',
    forUnnamedAccount: 'For the account that has no username yet:',
    changeSubject: 'Confirm your new address for Shared Loan Rental',
    changeLead: 'To use this address for the Shared Loan Rental account%{name}, type this code in the app: %{code}',
    changedSubject: 'Your Shared Loan Rental address has changed',
    changedLead: 'The Shared Loan Rental account%{name} now uses %{email}. This address no longer signs in to it.',
    notYou:
      'If you did not do this, open Profile on a device that is still signed in, sign the other devices out and change the address back.'
      + ' If you have no such device, contact the service: %{contact}',
    undo: 'If you did not do this, use this link within %{days} days. It gives you the account back and signs every other device out:',
    lifetime: 'It works once, for %{minutes} minutes. If you did not ask for it, ignore this email.',
  },
  fr: {
    signInSubject: 'Votre lien de connexion à Shared Loan Rental',
    signInLead: 'Ouvrez ce lien pour vous connecter à Shared Loan Rental :',
    deleteSubject: 'Supprimer votre compte Shared Loan Rental',
    deleteLead: 'Ouvrez ce lien pour voir ce que la suppression efface, puis la confirmer :',
    code: 'Ou saisissez ce code dans l’application : %{code}',
    forAccount: 'Pour le compte @%{username} :',
    forUnnamedAccount: 'Pour le compte qui n’a pas encore de nom d’utilisateur :',
    changeSubject: 'Confirmez votre nouvelle adresse pour Shared Loan Rental',
    changeLead: 'Pour utiliser cette adresse avec le compte Shared Loan Rental%{name}, saisissez ce code dans l’application : %{code}',
    changedSubject: 'Votre adresse Shared Loan Rental a changé',
    changedLead: 'Le compte Shared Loan Rental%{name} utilise désormais %{email}. Cette adresse-ci ne permet plus de s’y connecter.',
    notYou: 'Si ce n’est pas vous, ouvrez Profil sur un appareil encore connecté, déconnectez les autres et rétablissez l’adresse.'
      + ' Si vous n’en avez aucun, contactez le service : %{contact}',
    undo: 'Si ce n’est pas vous, utilisez ce lien sous %{days} jours. Il vous rend le compte et déconnecte tous les autres appareils :',
    lifetime: 'Il est valable une seule fois, pendant %{minutes} minutes. Si vous n’avez rien demandé, ignorez cet e-mail.',
  },
})
