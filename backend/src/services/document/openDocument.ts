import { Readable } from 'node:stream'
import { Refusal, supportedUserId } from '@slr/contract'
import { canReadDocument, dayIn, isGuardedKind, isLoggedView, isStampedView, type DocumentUse } from '@slr/rules'
import { files } from '@/gateways/files'
import { Deal } from '@/models/Deal'
import { Document, type DocumentLink, type DocumentRecord } from '@/models/Document'
import { transact } from '@/models/transaction'
import { recordAudit } from '@/services/audit/recordAudit'
import { behaviourOf } from '@/services/deal/kinds'
import { readUser } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { defineTurns } from '@/utils/turns'
import { isErased } from './attachDocuments'
import { decryptDocument } from './encryption'
import { stampImage } from './stampImage'

const usesOf = async (links: DocumentLink[]): Promise<DocumentUse[]> => {
  const deals = await Deal.find({ _id: { $in: links.map(({ refId }) => refId) } }).lean()
  return links.map((link) => {
    const deal = deals.find(({ _id }) => _id === link.refId)
    const supportedId = supportedUserId(link.refId)
    const support = supportedId !== undefined
    const parties = support ? [supportedId] : deal?.parties ?? []
    return { purpose: link.purpose, parties, open: deal ? behaviourOf(deal.kind).lendsDocuments(deal, clock.now()) : false, support }
  })
}

const accessTo = async (document: DocumentRecord, viewerId: string) => {
  if (document.ownerId === viewerId) {
    return { allowed: true, logged: false, stamp: undefined }
  }
  const [{ reviewer, suspendedAt, username, timeZone }, uses] = await Promise.all([readUser(viewerId), usesOf(document.links)])
  const viewer = { id: viewerId, reviewer, suspended: Boolean(suspendedAt) }
  const stamp = isStampedView(document, uses, viewer) ? `@${username} · ${dayIn(clock.now(), timeZone)}` : undefined
  return { allowed: canReadDocument(document, uses, viewer), logged: isLoggedView(document, uses, viewer), stamp }
}

/** A stored file's type and plain bytes. The caller has decided that it may be read. */
export const openFile = async (document: DocumentRecord | null) => {
  const file = document && await files.open(document.storageKey)
  if (!document || !file) {
    throw new Refusal('not_found')
  }
  // Nothing is sent until the whole file has proved to be unaltered.
  const plain = isGuardedKind(document.kind) && decryptDocument(document._id, Buffer.concat(await file.stream.toArray()))
  return { contentType: document.contentType, ...(plain ? { stream: Readable.from(plain), size: plain.length } : file) }
}

export type OpenFile = Awaited<ReturnType<typeof openFile>>

const stampTurns = defineTurns({ each: 1, inFlight: 20, inAll: 2 })

const withStamp = async ({ contentType, stream }: OpenFile, words: string): Promise<OpenFile> => {
  const bytes = await stampImage(Buffer.concat(await stream.toArray()), contentType, words)
  return { contentType, stream: Readable.from(bytes), size: bytes.length }
}

/** Opens a document for someone who may read it, and logs the view where the rules ask for it. To anyone else it does not exist. */
export const openDocument = async (id: string, viewerId: string) => {
  const document = await Document.findById(id).lean()
  const access = document && !isErased(document, clock.now()) && await accessTo(document, viewerId)
  if (!access || !access.allowed) {
    throw new Refusal('not_found')
  }
  const { ownerId: personId, kind, contentType } = document
  const { stamp } = access
  const file = stamp && contentType !== 'application/pdf'
    ? await stampTurns(viewerId, async () => withStamp(await openFile(document), stamp))
    : await openFile(document)
  if (access.logged) {
    await transact((tx) => recordAudit(tx, { action: 'document_viewed', actorId: viewerId, personId, refId: id, subject: { kind } }))
  }
  return file
}
