import { defineTexts } from '@slr/lang'

export const mailTexts = defineTexts({
  en: {
    subject: '%{title}',
    subjectOfSeveral: '%{title}, and %{more} more',
    body: '%{summary}\n\nYou get this email because you have not seen this in the app. To stop these emails:\n%{unsubscribe}\n',
    askTitle: 'Stop notification emails?',
    askText: 'You will still get sign-in links, and the app will still show what is waiting for you.',
    askButton: 'Stop these emails',
    doneTitle: 'These emails are off',
    doneText: 'You can turn them on again in the app, under Profile, Notification settings.',
    unknownTitle: 'This link does not work',
    unknownText: 'You can turn emails off in the app, under Profile, Notification settings.',
  },
  fr: {
    subject: '%{title}',
    subjectOfSeveral: '%{title}, et %{more} de plus',
    body: '%{summary}\n\nVous recevez cet e-mail car vous n’avez pas vu cette information dans l’application. '
      + 'Pour ne plus en recevoir\u00a0:\n%{unsubscribe}\n',
    askTitle: 'Arrêter les e-mails de notification\u202f?',
    askText: 'Vous recevrez toujours les liens de connexion, et l’application affichera toujours ce qui vous attend.',
    askButton: 'Arrêter ces e-mails',
    doneTitle: 'Ces e-mails sont désactivés',
    doneText: 'Vous pouvez les réactiver dans l’application, sous Profil, Réglages des notifications.',
    unknownTitle: 'Ce lien ne fonctionne pas',
    unknownText: 'Vous pouvez désactiver les e-mails dans l’application, sous Profil, Réglages des notifications.',
  },
})
