import { definePhrases } from '../defineTexts'

export const trustProblems = definePhrases({
  en: {
    username_reserved: 'People could take this name for our staff’s. Choose another.',
    terms_needed: 'Tick the box to go on.',
    expiry_past: 'This day has passed. Reject an expired document.',
    expiry_not_id: 'Only an identity document has an expiry date.',
  },
  fr: {
    username_reserved: 'Ce nom pourrait passer pour celui de notre équipe. Choisissez-en un autre.',
    terms_needed: 'Cochez la case pour continuer.',
    expiry_past: 'Cette date est passée. Refusez un document périmé.',
    expiry_not_id: 'Seule une pièce d’identité a une date d’expiration.',
  },
})
