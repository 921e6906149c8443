import type { Routes } from '../types'

export type InboxParams = {
  Inbox: undefined
}

export const inboxRoutes: Routes<InboxParams> = {
  Inbox: { path: 'inbox' },
}
