import { defineTexts } from '@slr/lang'

export const authTexts = defineTexts({
  en: {
    signInSubject: 'Your sign-in link for Shared Loan Rental',
    signInLead: 'Open this link to sign in to Shared Loan Rental:',
    deleteSubject: 'Delete your Shared Loan Rental account',
    deleteLead: 'Open this link to see what deletion removes, and to confirm it:',
    code: 'Or type this code in the app: %{code}',
    lifetime: 'It works once, for %{minutes} minutes. If you did not ask for it, ignore this email.',
  },
  fr: {
    signInSubject: 'Votre lien de connexion à Shared Loan Rental',
    signInLead: 'Ouvrez ce lien pour vous connecter à Shared Loan Rental :',
    deleteSubject: 'Supprimer votre compte Shared Loan Rental',
    deleteLead: 'Ouvrez ce lien pour voir ce que la suppression efface, puis la confirmer :',
    code: 'Ou saisissez ce code dans l’application : %{code}',
    lifetime: 'Il est valable une seule fois, pendant %{minutes} minutes. Si vous n’avez rien demandé, ignorez cet e-mail.',
  },
})
