import { defineTexts, type Language } from './defineTexts'

/** The names of the badges and of a review's statuses. */
export const badgeTexts = defineTexts({
  en: {
    identityVerified: 'Identity-verified',
    ownerVerified: 'Owner-verified',
    none: 'Not verified',
    pending: 'In review',
    verified: 'Verified',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
    revoked: 'Revoked',
    cleared: 'Needs a new check',
    expired: 'Expired',
    renewed: 'Renewed',
  },
  fr: {
    identityVerified: 'Identité vérifiée',
    ownerVerified: 'Propriétaire vérifié',
    none: 'Non vérifié',
    pending: 'En examen',
    verified: 'Vérifié',
    rejected: 'Refusé',
    withdrawn: 'Retiré',
    revoked: 'Révoqué',
    cleared: 'À revérifier',
    expired: 'Expiré',
    renewed: 'Renouvelé',
  },
})

/** Why a badge was refused or taken away. */
export const groundTexts = defineTexts({
  en: {
    unreadable: 'The document is too blurred or dark to read.',
    incomplete: 'A page or a part of the document is missing.',
    expired: 'The document has expired.',
    wrong_document: 'This kind of document is not accepted.',
    name_mismatch: 'The name on the document does not match the account.',
    listing_mismatch: 'The document does not match the listing.',
    altered: 'The document appears to be altered or someone else’s.',
    no_longer_true: 'What was checked is no longer true.',
    granted_in_error: 'The badge was granted by mistake.',
    other: 'Another reason, given in the note.',
  },
  fr: {
    unreadable: 'Le document est trop flou ou trop sombre pour être lu.',
    incomplete: 'Il manque une page ou une partie du document.',
    expired: 'Le document est périmé.',
    wrong_document: 'Ce type de document n’est pas accepté.',
    name_mismatch: 'Le nom sur le document ne correspond pas au compte.',
    listing_mismatch: 'Le document ne correspond pas à l’annonce.',
    altered: 'Le document semble modifié ou appartenir à quelqu’un d’autre.',
    no_longer_true: 'Ce qui avait été vérifié n’est plus vrai.',
    granted_in_error: 'Le badge a été accordé par erreur.',
    other: 'Un autre motif, précisé dans la note.',
  },
})

/** A listed reason in the reader's language, or a reviewer's own words as they are. */
export const describeGround = (language: Language, reason: string) => (groundTexts.has(reason) ? groundTexts(language, reason) : reason)

export const reportReasonTexts = defineTexts({
  en: {
    scam: 'Scam or fraud',
    misleading: 'False or misleading',
    impersonation: 'Pretending to be someone else',
    harassment: 'Harassment or abuse',
    illegal: 'Illegal or dangerous',
    other: 'Something else',
  },
  fr: {
    scam: 'Arnaque ou fraude',
    misleading: 'Faux ou trompeur',
    impersonation: 'Usurpation d’identité',
    harassment: 'Harcèlement ou injures',
    illegal: 'Illégal ou dangereux',
    other: 'Autre chose',
  },
})
