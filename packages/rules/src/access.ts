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
  /** The deal is live, and staff have not taken its listing down. */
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
  suspended: boolean
}

/** Kinds that are encrypted at rest. */
export const isGuardedKind = (kind: DocumentKind) => kind === 'id' || kind === 'license' || kind === 'ownership'

/** A proof belongs to both people for good. What someone shows of themselves is only lent. */
const isLent = ({ purpose }: DocumentUse, kind: DocumentKind) => purpose !== 'record' || isGuardedKind(kind)

const opensTo = (use: DocumentUse, kind: DocumentKind, { id, reviewer, suspended }: Viewer) => {
  const { purpose, parties, open, support } = use
  if ((purpose === 'review' || support) && reviewer && !suspended) {
    return true
  }
  return purpose !== 'review' && purpose !== 'photo' && parties.includes(id) && (!isLent(use, kind) || (open && !suspended))
}

/** Whether a person may fetch a document's file. Listing photos reach others through their listing instead. */
export const canReadDocument = (document: OwnedDocument, uses: readonly DocumentUse[], viewer: Viewer) =>
  document.ownerId === viewer.id || uses.some((use) => opensTo(use, document.kind, viewer))

/** Whether a view goes in the audit log: any of someone else's guarded file, and any that rests on the reviewer role. */
export const isLoggedView = (document: OwnedDocument, uses: readonly DocumentUse[], viewer: Viewer) =>
  document.ownerId !== viewer.id && (isGuardedKind(document.kind) || !canReadDocument(document, uses, { ...viewer, reviewer: false }))

/** Whether an image carries its viewer's name: one that the other party to a deal has only lent them. */
export const isStampedView = ({ ownerId, kind }: OwnedDocument, uses: readonly DocumentUse[], { id }: Viewer) =>
  ownerId !== id && uses.some((use) => use.parties.includes(id) && isLent(use, kind))
