import { countrySpecs, isValidIBAN } from 'ibantools'
import { z } from 'zod'
import { idSchema, instantSchema, lineSchema } from './common'
import { endpoint } from './endpoint'
import { problem } from './issues'

export const MAX_PAY_LINES = 5

/** The id of details that were never given, or that the reader may not see. */
export const NO_PAY_TO_ID = 'none'

const packed = (text: string) => text.replace(/\s/g, '').toUpperCase()

const startsAsIban = (value: string) =>
  /^[A-Z]{2}\d{2}[A-Z\d]{8,32}$/.test(packed(value)) && Boolean(countrySpecs[packed(value).slice(0, 2)]?.chars)

/** A line's value as a bank's form takes it. */
export const payValueToCopy = (value: string) => (startsAsIban(value) ? packed(value) : value)

const payLineSchema = z.object({ label: z.string(), value: z.string() })
export type PayLine = z.infer<typeof payLineSchema>

/** An IBAN is checked under any label, and kept in groups of four. */
const typedPayLineSchema = z.object({
  label: lineSchema(30).min(1),
  value: lineSchema(140).min(1).overwrite((value) => value.replace(/^IBAN[\s:]+/i, ''))
    .overwrite((value) => (startsAsIban(value) ? packed(value).replace(/.{4}(?=.)/g, '$& ') : value)),
}).refine(({ label, value }) => !value || !(startsAsIban(value) || /^iban$/i.test(label)) || isValidIBAN(packed(value)), {
  path: ['value'],
  message: problem('iban_wrong'),
})

export const payToChangeSchema = z.object({
  lines: z.array(typedPayLineSchema).max(MAX_PAY_LINES),
  replaces: idSchema.optional().describe('The id of the details on screen; if newer ones exist, the change is refused'),
})
export type PayToChange = z.output<typeof payToChangeSchema>

/** Where a person wants to be paid. Each change makes a new id. */
const payToSchema = z.object({
  id: idSchema,
  lines: z.array(payLineSchema),
  changedAt: instantSchema.optional().describe('When they changed, if that was after the deal began'),
}).meta({ id: 'PayTo' })
export type PayTo = z.infer<typeof payToSchema>

const ownPath = '/users/me/pay-to'

export const payToApi = {
  own: endpoint({ method: 'get', path: ownPath, access: 'account', summary: 'Read how you ask to be paid', response: payToSchema }),
  change: endpoint({
    method: 'put',
    path: ownPath,
    access: 'member',
    summary: 'Say how to pay you, which tells everyone who owes you',
    body: payToChangeSchema,
    response: payToSchema,
  }),
  onDeal: endpoint({
    method: 'get',
    path: '/deals/:id/pay-to',
    access: 'account',
    summary: 'Read how to pay the other party of a loan or rental. It has no lines unless you have agreed to pay them',
    response: payToSchema,
  }),
}
