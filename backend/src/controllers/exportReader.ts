import { Readable } from 'node:stream'
import { Refusal, type Page, type Reason } from '@slr/contract'
import type { Language } from '@slr/lang'
import type { UserRecord } from '@/models/User'
import { Json } from '@/utils/json'

const PAGE_SIZE = 100

/** The handler of any route that reads. */
type Read<Answer> = (call: never) => Answer | Json<Answer> | Promise<Answer | Json<Answer>>
type Params = Record<string, string>

// An export can end up anywhere, so it holds no door code.
const toJson = (value: unknown) => JSON.stringify(value, (name, field: unknown) => (name === 'protectedDetails' ? undefined : field), 2)

const absences: Reason[] = ['not_found', 'wrong_state', 'plan_limit', 'forbidden']

/** What a person may not read, or is not there, is left out. */
export const unlessRefused = <Result>(read: Promise<Result>) => read.catch((error: unknown) =>
  (error instanceof Refusal && absences.includes(error.reason) ? undefined : Promise.reject(error)))

async function* asJsonList(first: unknown, rest: AsyncIterable<unknown>) {
  yield `[\n${toJson(first)}`
  for await (const item of rest) {
    yield `,\n${toJson(item)}`
  }
  yield '\n]\n'
}

/** Reads through the routes' own handlers, so that an export shows what they show, and to the same people. */
export const readerFor = (caller: { user: UserRecord, sessionId: string, language: Language }) => {
  const ask = async <Answer>(read: Read<Answer>, params: Params = {}, query = {}, res = {}) => {
    const answer = await unlessRefused((async () => read({ ...caller, params, query, res } as never))())
    return (answer instanceof Json ? answer.parse() : answer) as Answer | undefined
  }

  async function* each<Item>(read: Read<Page<Item>>, params?: Params) {
    let cursor: string | undefined
    do {
      const page: Page<Item> | undefined = await ask(read, params, { cursor, limit: PAGE_SIZE })
      yield* page?.items ?? []
      cursor = page?.nextCursor ?? undefined
    } while (cursor)
  }

  // Each of these gives the entry of that name, or none where there is nothing to put in it.
  const record = (name: string, value: unknown) => (value ? [{ name, content: Readable.from([`${toJson(value)}\n`]) }] : [])

  const list = async <Item>(name: string, read: Read<Page<Item>>, params?: Params) => {
    const items = each(read, params)
    const first = await items.next()
    return first.done ? [] : [{ name, content: Readable.from(asJsonList(first.value, items)) }]
  }

  const file = async (name: string, read: Read<unknown>, params: Params, query: object) => {
    let sent: Buffer | string | undefined
    await ask(read, params, query, { attachment: () => ({ send: (body: typeof sent) => sent = body }) })
    return sent ? [{ name, content: Readable.from([sent]) }] : []
  }

  return { ask, each, record, list, file }
}

export type Reader = ReturnType<typeof readerFor>
