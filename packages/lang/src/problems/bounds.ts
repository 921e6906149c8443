import { definePhrases } from '../defineTexts'

export const boundsProblems = definePhrases({
  en: {
    file_quota:
      'Your files fill your %{megabytes} MB. Remove listing photos to make room. A proof of payment under 1 MB is still accepted.',
    storage_low: 'The server has no room for files just now. You can go on without the file, and add it later.',
    too_many_requests:
      'You have sent this person %{limit} requests in a week, and none was accepted. Talk to them, or try again in a few days.',
  },
  fr: {
    file_quota: 'Vos fichiers occupent vos %{megabytes} Mo. Retirez des photos d’annonces pour faire de la place. Un justificatif de paiement de moins de 1 Mo reste accepté.',
    storage_low: 'Le serveur n’a plus de place pour les fichiers. Vous pouvez continuer sans ce fichier et l’ajouter plus tard.',
    too_many_requests: 'Vous avez envoyé %{limit} demandes à cette personne en une semaine, sans qu’aucune soit acceptée. Parlez-lui, ou réessayez dans quelques jours.',
  },
})
