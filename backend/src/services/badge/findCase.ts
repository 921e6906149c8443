import { Refusal } from '@slr/contract'
import { clearsIdentityBadge, clearsOwnerBadge } from '@slr/rules'
import { Case, type CaseRecord } from '@/models/Case'
import { defineLookup, type Tx } from '@/models/transaction'
import { keptListing } from '@/services/listing/moderateListing'
import { readUser } from '@/services/user/directory'
import { digest } from '@/utils/tokens'
import { userSubject } from './identity'
import { listingSubject } from './ownership'

export const casesHolding = defineLookup(Case, {
  filter: (documentIds: string[]) => ({ 'pages.id': { $in: documentIds } }),
  belongs: ({ pages }, documentId) => pages.some(({ id }) => id === documentId),
})

/** The case that holds a document. */
export const findCase = async (tx: Tx, documentId: string) => {
  const [review] = await casesHolding(documentId, tx)
  if (!review) {
    throw new Refusal('not_found')
  }
  return review
}

/** What a case is about as it stands now, and how that differs from what the documents were sent for. */
export const readSubject = async (tx: Tx, review: CaseRecord) => {
  const owner = await readUser(review.ownerId, tx)
  const listing = review.kind === 'ownership' ? await keptListing(review.subjectId, tx) : undefined
  const subject = review.kind === 'id' ? userSubject(owner) : listing && listingSubject(listing)
  const changedSinceSent = review.listing && listing
    ? clearsOwnerBadge(review.listing, listing)
    : !subject || clearsIdentityBadge(review.label, subject.label)
  return { owner, listing, subject, changedSinceSent, version: digest(JSON.stringify([subject, review.pages])) }
}
