import { z } from 'zod'
import { currencySchema, idSchema } from '../common'
import { endpoint } from '../endpoint'
import { profileSchema } from '../user'
import { loanRowSchema, owedSumsSchema } from './records'

const settleUpSchema = z.object({
  amountMinor: z.int().describe('Taken off both sides'),
  loans: z.array(z.object({ id: idSchema, title: z.string().optional(), beforeMinor: z.int(), afterMinor: z.int() })),
})

/** What stands between the viewer and one other person. */
export const balanceSchema = z.object({
  person: profileSchema,
  currencies: z.array(owedSumsSchema.extend({
    settleUp: settleUpSchema.optional().describe('What settling up would do today; with a proposal, what accepting it does'),
    proposal: z.object({ id: idSchema, byYou: z.boolean(), reverses: idSchema.optional() }).optional(),
  })),
  setOffs: z.array(z.object({ id: idSchema, on: z.iso.date(), currency: z.string(), amountMinor: z.int() })),
  loans: z.array(loanRowSchema),
}).meta({ id: 'Balance' })
export type Balance = z.infer<typeof balanceSchema>

const path = '/balances/:userId'
const write = { method: 'post', access: 'account', response: balanceSchema } as const
const answer = { ...write, body: z.object({ currency: currencySchema, proposalId: idSchema.optional() }) }

export const balanceApi = {
  get: endpoint({
    method: 'get',
    path,
    access: 'account',
    summary: 'Read what stands between you and one person',
    response: balanceSchema,
  }),
  propose: endpoint({
    ...write,
    path: `${path}/settle-up`,
    summary: 'Propose to set off what you owe each other, or to reverse a set-off',
    body: z.object({ currency: currencySchema, reverses: idSchema.optional() }),
  }),
  accept: endpoint({ ...answer, path: `${path}/settle-up/accept`, summary: 'Accept the proposal to settle up' }),
  decline: endpoint({ ...answer, path: `${path}/settle-up/decline`, summary: 'Decline the proposal to settle up' }),
  withdraw: endpoint({ ...answer, path: `${path}/settle-up/withdraw`, summary: 'Withdraw your proposal to settle up' }),
}
