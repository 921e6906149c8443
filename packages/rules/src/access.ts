import type { DocumentKind } from '@slr/contract'

/**
 * Why a file is attached to something: a `record` is a proof, receipt or chat image, a `requirement` is a renter's
 * document, a `photo` is on a listing, and a `review` is for a badge.
 */
export type DocumentPurpose = 'record' | 'requirement' | 'photo' | 'review'

/** One attachment of a file, with the people and state of what it is attached to. */
export interface DocumentUse {
  purpose: DocumentPurpose
  parties: readonly string[]
  open: boolean
  /** It belongs to a support chat, whose other side is staff. */
  support: boolean
}

interface OwnedDocument {
  ownerId: string
  kind: DocumentKind
}

interface Viewer {
  id: string
  reviewer: boolean
}

/** Kinds that are encrypted at rest. */
export const isGuardedKind = (kind: DocumentKind) => kind === 'id' || kind === 'license' || kind === 'ownership'

const opensTo = ({ purpose, parties, open, support }: DocumentUse, kind: DocumentKind, viewer: Viewer) => {
  if (purpose === 'review') {
    return viewer.reviewer
  }
  if (support && viewer.reviewer) {
    return true
  }
  const lasts = purpose === 'record' && !isGuardedKind(kind)
  return purpose !== 'photo' && parties.includes(viewer.id) && (lasts || open)
}

/** Whether a person may fetch a document's file. Listing photos reach others through their listing instead. */
export const canReadDocument = (document: OwnedDocument, uses: readonly DocumentUse[], viewer: Viewer) =>
  document.ownerId === viewer.id || uses.some((use) => opensTo(use, document.kind, viewer))

/** Whether a view goes in the audit log: any of someone else's guarded file, and any that rests on the reviewer role. */
export const isLoggedView = (document: OwnedDocument, uses: readonly DocumentUse[], { id }: Viewer) =>
  document.ownerId !== id && (isGuardedKind(document.kind) || !canReadDocument(document, uses, { id, reviewer: false }))
