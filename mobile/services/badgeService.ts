import { badgeApi } from '@slr/contract'
import { call } from './call'

/** Reads and withdrawals are about a listing's ownership, or else about the person's identity. */
export const badgeService = {
  verification: (id?: string) => (id ? call(badgeApi.ownership, { params: { id } }) : call(badgeApi.identity)),
  withdraw: (id?: string) => (id ? call(badgeApi.withdrawOwnership, { params: { id } }) : call(badgeApi.withdrawIdentity)),
  sendIdentity: (body: { docIds: string[] }) => call(badgeApi.sendIdentity, { body }),
}
