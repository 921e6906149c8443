import { defineTexts } from '@slr/lang'

export const boundsTexts = defineTexts({
  en: {
    files: 'Your files',
    filesUsed: '%{used} of %{quota} MB used',
    filesHint: 'Remove listing photos to make room. A small proof of payment is still accepted.',
    hide: 'Hide from my list',
    hidden: 'Hidden from your list',
    undo: 'Tap to undo',
  },
  fr: {
    files: 'Vos fichiers',
    filesUsed: '%{used} Mo utilisés sur %{quota}',
    filesHint: 'Retirez des photos d’annonces pour faire de la place. Un petit justificatif de paiement reste accepté.',
    hide: 'Masquer dans ma liste',
    hidden: 'Masqué dans votre liste',
    undo: 'Touchez pour annuler',
  },
})
