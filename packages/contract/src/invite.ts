import { z } from 'zod'
import { idSchema, instantSchema, pageOf, pageQuerySchema } from './common'
import { dealKindSchema } from './deal'
import { endpoint } from './endpoint'
import { listingCardSchema } from './listing'
import { profileSchema } from './user'

/** A way into a listing that one person can use once, as its creator sees it. */
export const inviteSchema = z.object({
  id: idSchema,
  token: z.string(),
  url: z.string(),
  kind: dealKindSchema,
  refId: idSchema,
  previewJson: listingCardSchema,
  claimedBy: idSchema.optional(),
  claimer: profileSchema.optional(),
  expiresAt: instantSchema,
}).meta({ id: 'Invite' })
export type Invite = z.infer<typeof inviteSchema>

const html = ['text/html'] as const
const json = ['application/json'] as const

export const inviteApi = {
  claim: endpoint({
    method: 'post',
    path: '/invites/:token/claim',
    access: 'member',
    summary: 'Claim an invite: join its loan, or gain entry to its listing',
    response: z.object({
      kind: dealKindSchema,
      refId: idSchema,
      rentalId: idSchema.optional().describe('Where the link was an owner’s offer'),
    }),
  }),
  withdraw: endpoint({
    method: 'delete',
    path: '/invites/:token',
    access: 'member',
    summary: 'Withdraw your invite, which cancels its loan or ends its way into a listing',
  }),
  createForListing: endpoint({
    method: 'post',
    path: '/listings/:id/invites',
    access: 'member',
    summary: 'Make a one-person invite to your listing',
    response: inviteSchema,
    status: 201,
  }),
  listForListing: endpoint({
    method: 'get',
    path: '/listings/:id/invites',
    access: 'member',
    summary: 'List the invites to your listing, newest first',
    query: pageQuerySchema,
    response: pageOf(inviteSchema),
  }),
}

/** What a browser, a chat app or a phone's system fetches when it meets a link. */
export const linkPageApi = {
  invite: endpoint({ method: 'get', path: '/i/:token', access: 'public', summary: 'Show an invite’s preview page', produces: html }),
  listing: endpoint({ method: 'get', path: '/l/:linkToken', access: 'public', summary: 'Show a listing’s preview page', produces: html }),
  appleLinks: endpoint({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    access: 'public',
    summary: 'Tell iOS which links open the app',
    produces: json,
  }),
  androidLinks: endpoint({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    access: 'public',
    summary: 'Tell Android which app opens links',
    produces: json,
  }),
}
