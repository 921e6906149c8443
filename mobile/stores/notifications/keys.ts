import { queryKeys } from '../queries'

export const notificationKeys = {
  /** The history and its unread count. */
  news: ['notifications', 'news'],
  history: ['notifications', 'news', 'history'],
  unread: ['notifications', 'news', 'unread'],
  settings: ['notifications', 'settings'],
  reach: ['notifications', 'reach'],
  reminders: queryKeys.dealList('reminders'),
}
