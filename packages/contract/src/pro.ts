import { z } from 'zod'
import { idSchema, instantSchema, lineSchema, pageOf, pageQuerySchema, withoutInvisibles } from './common'
import { endpoint } from './endpoint'
import { problem } from './issues'
import { profileSchema, usernameSchema, userSchema } from './user'

/** Crockford's base 32, which leaves out the letters that people misread. */
export const upgradeCodeAlphabet = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
export const upgradeCodeLength = 16

const asIssued = (typed: string) =>
  withoutInvisibles(typed).toUpperCase().replace(/[\s\u2010-\u2015-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1')

export const upgradeSchema = z.object({
  code: z
    .string()
    .max(100)
    .overwrite(asIssued)
    .min(1)
    .regex(new RegExp(`^[${upgradeCodeAlphabet}]{${upgradeCodeLength}}$`), problem('upgrade_code_format')),
})

export const upgradeCodeSchema = z.object({
  id: idSchema,
  code: z.string(),
  note: z.string(),
  status: z.enum(['unused', 'used', 'withdrawn']),
  usedBy: profileSchema.optional(),
  createdAt: instantSchema,
}).meta({ id: 'UpgradeCode' })
export type UpgradeCode = z.infer<typeof upgradeCodeSchema>

export const proApi = {
  upgrade: endpoint({
    method: 'post',
    path: '/users/me/upgrade',
    access: 'member',
    summary: 'Move to Pro with an upgrade code',
    body: upgradeSchema,
    response: userSchema,
  }),
  codes: endpoint({
    method: 'get',
    path: '/staff/codes',
    access: 'staff',
    summary: 'List upgrade codes, newest first',
    query: pageQuerySchema,
    response: pageOf(upgradeCodeSchema),
  }),
  createCode: endpoint({
    method: 'post',
    path: '/staff/codes',
    access: 'staff',
    summary: 'Make an upgrade code that works once',
    body: z.object({ note: lineSchema(120).default('') }),
    response: upgradeCodeSchema,
    status: 201,
  }),
  withdrawCode: endpoint({
    method: 'post',
    path: '/staff/codes/:id/withdraw',
    access: 'staff',
    summary: 'Stop an unused code from working',
    response: upgradeCodeSchema,
  }),
  members: endpoint({
    method: 'get',
    path: '/staff/pro',
    access: 'staff',
    summary: 'List the people on Pro, by username',
    query: pageQuerySchema.extend({ q: z.string().trim().max(100).optional() }),
    response: pageOf(profileSchema),
  }),
  grant: endpoint({
    method: 'post',
    path: '/staff/pro',
    access: 'staff',
    summary: 'Move a person to Pro',
    body: z.object({ username: usernameSchema }),
    response: profileSchema,
  }),
  end: endpoint({
    method: 'delete',
    path: '/staff/pro/:userId',
    access: 'staff',
    summary: 'Move a person back to Free. Nothing of theirs is deleted',
    response: profileSchema,
  }),
}
