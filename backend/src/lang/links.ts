import { defineTexts } from '@slr/lang'

export const linkPageTexts = defineTexts({
  en: {
    loan_borrower: '@%{username} asks to borrow',
    loan_lender: '@%{username} offers to lend',
    loanHint: 'Open it to read the terms. Nothing is agreed until you approve.',
    invited: 'This invite is for one person and works once.',
    openInApp: 'Open in app',
    openInBrowser: 'Continue in the browser',
    noApp: 'Don’t have the app yet?',
    codeHint: 'Install it and sign in, then open this link again. Or choose “Enter a code” on the Rent tab and paste this:',
    deadTitle: 'This link no longer works',
    deadHint: 'Ask the person who sent it for a new one. If you have already opened it, you will find it in the app.',
    toApp: 'Go to the app',
    photos: 'Photos',
  },
  fr: {
    loan_borrower: '@%{username} demande à emprunter',
    loan_lender: '@%{username} propose de prêter',
    loanHint: 'Ouvrez le lien pour lire les conditions. Rien n’est conclu avant votre accord.',
    invited: 'Cette invitation est destinée à une seule personne et ne sert qu’une fois.',
    openInApp: 'Ouvrir dans l’application',
    openInBrowser: 'Continuer dans le navigateur',
    noApp: 'Vous n’avez pas encore l’application ?',
    codeHint: 'Installez-la, connectez-vous, puis rouvrez ce lien. Ou choisissez « Saisir un code » dans l’onglet Louer et collez ceci :',
    deadTitle: 'Ce lien ne fonctionne plus',
    deadHint: 'Demandez-en un nouveau à la personne qui l’a envoyé. Si vous l’avez déjà ouvert, vous le retrouverez dans l’application.',
    toApp: 'Aller à l’application',
    photos: 'Photos',
  },
})
