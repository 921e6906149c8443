import { z } from 'zod'
import { problem } from './issues'

export const idSchema = z.string().regex(/^[\w-]{1,64}$/)

export const instantSchema = z.iso.datetime()

/** A calendar date, never an instant. */
export const daySchema = z.iso.date(problem('bad_day')).refine((day) => day >= '1970' && day < '2200', problem('bad_day'))

/** An ISO 4217 code. The rules check that it is a current one. */
export const currencySchema = z.string().trim().toUpperCase().length(3)

/** An IANA name. The server checks that it knows the zone. */
export const timeZoneSchema = z.string().trim().regex(/^[A-Za-z][\w+/-]{0,63}$/, problem('bad_time_zone'))

/** Phones wrap a copied number or name in these. They can also disguise text, so they are never kept. */
export const withoutDirectionMarks = (text: string) => text.replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')

/** For addresses, usernames and codes. Other text keeps its joiners, which some scripts and emoji need. */
export const withoutInvisibles = (text: string) =>
  withoutDirectionMarks(text).replace(/[\u00ad\u180e\u200b-\u200d\u2060-\u2064\ufeff]|\u034f|[\ufe00-\ufe0f]/g, '')

// Control characters and lone surrogates can disguise text or break storage.
// eslint-disable-next-line no-control-regex
const unsafeCharacters = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]/u

/** Text that a person typed, on any number of lines. */
export const textSchema = (max: number) =>
  z.string().overwrite(withoutDirectionMarks).trim().max(max).refine((text) => !unsafeCharacters.test(text), problem('bad_characters'))

/** Text that a person typed, on one line with single spaces. */
export const lineSchema = (max: number) => textSchema(max).overwrite((text) => text.replace(/\s+/g, ' '))

export const pageQuerySchema = z.object({
  cursor: z.string().max(400).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(20),
})
export type PageQuery = z.output<typeof pageQuerySchema>

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() })

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}
