import type { Listing, Profile } from '@slr/contract'

/** The documents that one renter must send. Their badge stands in for an ID where the owner accepts it. */
export const documentsAskedOf = (
  { requiredDocs, acceptsVerifiedIdentity }: Pick<Listing, 'requiredDocs' | 'acceptsVerifiedIdentity'>,
  { identityVerified }: Pick<Profile, 'identityVerified'>,
) => requiredDocs.filter((kind) => !(kind === 'id' && acceptsVerifiedIdentity && identityVerified))
