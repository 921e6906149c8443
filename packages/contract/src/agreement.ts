import { z } from 'zod'
import { languages } from '@slr/lang'
import { idSchema, instantSchema, lineSchema } from './common'
import { dealKindSchema } from './deal'
import { endpoint } from './endpoint'
import { problem } from './issues'
import { profileSchema } from './user'

/** A signature keeps the very text that its signer saw, which is in their language. */
const signatureSchema = z.object({
  userId: idSchema,
  typedName: z.string(),
  signedAt: instantSchema,
  language: z.enum(languages),
  text: z.string(),
  /** SHA-256 of the text in UTF-8, in hexadecimal. */
  textHash: z.string(),
  /** The words beside the box that they ticked. */
  consent: z.string(),
}).meta({ id: 'Signature' })
export type Signature = z.infer<typeof signatureSchema>

/** A loan's or rental's one agreement. It has the same id. */
export const agreementSchema = z.object({
  id: idSchema,
  kind: dealKindSchema,
  refId: idSchema,
  termsVersion: z.int(),
  text: z.string(),
  signatures: z.array(signatureSchema),
  parties: z.array(profileSchema),
  canSign: z.boolean(),
  /** Earlier versions that someone had signed, newest first. */
  voidedVersions: z.array(z.int()),
  /** Set where this is an earlier version, whose signatures no longer count. */
  ended: z.enum(['declined', 'cancelled', 'expired']).optional().describe('Its loan or rental ended early, so it is not in force'),
  voided: z.boolean(),
}).meta({ id: 'Agreement' })
export type Agreement = z.infer<typeof agreementSchema>

export const signingSchema = z.object({
  typedName: lineSchema(120).refine((name) => /\p{L}/u.test(name) && name.length > 1, problem('legal_name_needed')),
  accepted: z.boolean(problem('tick_needed')).refine((accepted) => accepted, problem('tick_needed')),
  termsVersion: z.int(),
})
export type Signing = z.output<typeof signingSchema>

const versionQuery = z.object({ version: z.coerce.number<number>().int().min(1).optional() })

export const agreementApi = {
  open: endpoint({
    method: 'post',
    path: '/agreements',
    access: 'account',
    summary: 'Get the one agreement of a loan or rental',
    body: z.object({ kind: dealKindSchema, refId: idSchema }),
    response: agreementSchema,
  }),
  get: endpoint({
    method: 'get',
    path: '/agreements/:id',
    access: 'account',
    summary: 'Read an agreement, or an earlier signed version of it',
    query: versionQuery,
    response: agreementSchema,
  }),
  sign: endpoint({
    method: 'post',
    path: '/agreements/:id/sign',
    access: 'account',
    summary: 'Sign the current version',
    body: signingSchema,
    response: agreementSchema,
  }),
  pdf: endpoint({
    method: 'get',
    path: '/agreements/:id/pdf',
    access: 'account',
    summary: 'Download an agreement',
    query: versionQuery,
    produces: ['application/pdf'],
  }),
}
