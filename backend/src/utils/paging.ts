import { z } from 'zod'
import { invalidField, type Page } from '@slr/contract'

/** The position that a cursor holds, or undefined on the first page. */
export const readCursor = <Position extends z.ZodType>(cursor: string | undefined, position: Position): z.output<Position> | undefined => {
  try {
    return cursor ? position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())) : undefined
  } catch {
    throw invalidField('cursor', 'bad_cursor')
  }
}

/** Makes a page from a query that asked for `limit + 1` rows. */
export const toPage = <Row>(rows: Row[], limit: number, positionOf: (row: Row) => unknown): Page<Row> => {
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null,
  }
}

export const mapPage = <Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> =>
  ({ items: page.items.map(present), nextCursor: page.nextCursor })

const idPosition = z.string()

/** The filter for a list sorted by `_id`, newest first, whose position is the id. */
export const beforeId = (cursor: string | undefined) => {
  const id = readCursor(cursor, idPosition)
  return id ? { _id: { $lt: id } } : {}
}

const timePosition = z.tuple([z.iso.datetime().transform((at) => new Date(at)), z.string()])

/** The filter for a list sorted by a date and `_id`, newest first, whose position is `[date, id]`. */
export const beforeTime = (field: string, cursor: string | undefined) => {
  const position = readCursor(cursor, timePosition)
  return position ? { [field]: { $lte: position[0] }, $nor: [{ [field]: position[0], _id: { $gte: position[1] } }] } : {}
}
