import { nanoid } from 'nanoid'
import { z } from 'zod'
import { create } from 'zustand'
import { reportCrash } from '@/platform/crashReports'
import { defineStored } from '@/platform/storage'

const MAX_WAITING = 200

const waitingSchema = z.object({
  clientId: z.string(),
  threadId: z.string(),
  text: z.string(),
  imageKey: z.string().optional(),
  /** Why the server refused it. It then stays until the person discards it. */
  refusal: z.string().optional(),
})
export type WaitingMessage = z.infer<typeof waitingSchema>

const stored = defineStored({ name: 'chatOutbox', schema: z.array(waitingSchema), empty: [] })

/** The signed-in account's messages that the server has not acknowledged, oldest first. */
export const useOutbox = create<{ accountId?: string, messages: WaitingMessage[] }>(() => ({ messages: [] }))

let saving: Promise<unknown> = Promise.resolve()
const inTurn = (work: () => Promise<unknown>) => (saving = saving.then(work).catch(reportCrash))

// The stored list is edited, not overwritten, because another browser tab may have added to it.
const change = (edit: (messages: WaitingMessage[]) => WaitingMessage[]) => {
  const { accountId, messages } = useOutbox.getState()
  if (accountId) {
    useOutbox.setState({ messages: edit(messages) })
    void inTurn(async () => stored.write(edit(await stored.read(accountId)), accountId))
  }
}

export const openOutbox = (accountId: string) => {
  useOutbox.setState({ accountId, messages: [] })
  return inTurn(async () => {
    const kept = await stored.read(accountId)
    useOutbox.setState((now) => (now.accountId === accountId ? { messages: [...kept, ...now.messages] } : now))
  })
}

export const clearOutbox = (accountId: string) => {
  useOutbox.setState({ accountId: undefined, messages: [] })
  return inTurn(() => stored.remove(accountId))
}

/** Queues a message, and says whether there was room. */
export const queueMessage = (message: Pick<WaitingMessage, 'threadId' | 'text' | 'imageKey'>) => {
  const waiting = { ...message, clientId: nanoid() }
  const hasRoom = useOutbox.getState().messages.length < MAX_WAITING
  if (hasRoom) {
    change((messages) => [...messages, waiting])
  }
  return hasRoom
}

export const dropMessage = (clientId: string) => change((messages) => messages.filter((message) => message.clientId !== clientId))

export const markRefused = (clientId: string, refusal: string) =>
  change((messages) => messages.map((message) => (message.clientId === clientId ? { ...message, refusal } : message)))
