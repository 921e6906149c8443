import { z } from 'zod'
import { languages } from '@slr/lang'
import { idSchema, instantSchema, lineSchema, pageOf, pageQuerySchema, timeZoneSchema, withoutInvisibles } from './common'
import { endpoint } from './endpoint'
import { problem } from './issues'

const bareName = z.string().overwrite((text) => withoutInvisibles(text).trim().replace(/^@/, ''))

export const usernameSchema = bareName.regex(/^\w{3,20}$/, problem('username_format'))

export const planSchema = z.enum(['free', 'pro'])
export type Plan = z.infer<typeof planSchema>

/** What anyone may know of a person. A deleted account has an empty username, and a suspended one shows no badge. */
export const profileSchema = z.object({
  id: idSchema,
  username: z.string(),
  displayName: z.string(),
  identityVerified: z.boolean(),
  identityVerifiedAt: instantSchema.optional(),
  suspended: z.literal(true).optional(),
  deleted: z.literal(true).optional(),
}).meta({ id: 'Profile' })
export type Profile = z.infer<typeof profileSchema>

/** A person's own account. The username is null until they choose one. */
export const userSchema = profileSchema.omit({ deleted: true }).extend({
  username: z.string().nullable(),
  email: z.string().optional(),
  /** A new address, while its mailed code can be entered. */
  pendingEmail: z.string().optional(),
  plan: planSchema,
  reviewer: z.boolean(),
  suspendedAt: instantSchema.optional(),
  /** Where to appeal, while the account is suspended. */
  appealEmail: z.string().optional(),
  termsAcceptedAt: instantSchema.optional(),
  pushTokens: z.array(z.string()),
  language: z.enum(languages),
  timeZone: z.string(),
  createdAt: instantSchema,
}).meta({ id: 'User' })
export type User = z.infer<typeof userSchema>

export const userChangesSchema = z.object({
  username: usernameSchema,
  displayName: lineSchema(60),
  timeZone: timeZoneSchema,
  language: z.enum(languages),
  acceptTerms: z.boolean().meta({ description: 'Needed with a first username, where the server has terms or a privacy policy' }),
}).partial()
export type UserChanges = z.output<typeof userChangesSchema>

/** Completed rentals. Loans are nobody else's business. */
export const trackRecordSchema = z.object({
  asOwner: z.int(),
  asRenter: z.int(),
  /** How many different people they were with. */
  people: z.int(),
  verifiedPeople: z.int(),
}).meta({ id: 'TrackRecord' })
export type TrackRecord = z.infer<typeof trackRecordSchema>

/** What the people who run a server publish. */
const operatorSchema = z.object({ termsUrl: z.string(), privacyUrl: z.string(), contactEmail: z.string() })
  .partial().meta({ id: 'Operator' })
export type Operator = z.infer<typeof operatorSchema>

const typedUsername = bareName.max(100)

export const userApi = {
  usernameAvailable: endpoint({
    method: 'get',
    path: '/users/username-available',
    access: 'optional',
    summary: 'Check whether a username is valid and free',
    query: z.object({ u: typedUsername }),
    response: z.object({ available: z.boolean() }),
  }),
  search: endpoint({
    method: 'get',
    path: '/users',
    access: 'account',
    summary: 'Find people by the start of their username. Fewer than 3 letters find only those you have dealt with',
    query: pageQuerySchema.extend({ q: typedUsername.min(1) }),
    response: pageOf(profileSchema),
  }),
  trackRecord: endpoint({
    method: 'get',
    path: '/users/:id/track-record',
    access: 'account',
    summary: 'Count the rentals that a person has completed',
    response: trackRecordSchema,
  }),
  operator: endpoint({
    method: 'get',
    path: '/operator',
    access: 'public',
    summary: 'Read where this server’s terms and privacy policy are, and its contact address',
    response: operatorSchema,
  }),
  me: endpoint({ method: 'get', path: '/users/me', access: 'account', summary: 'Read your account', response: userSchema }),
  update: endpoint({
    method: 'patch',
    path: '/users/me',
    access: 'account',
    summary: 'Choose your username, or change your name, zone or language',
    body: userChangesSchema,
    response: userSchema,
  }),
}
