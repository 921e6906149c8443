import type { notificationApi, unsubscribeApi } from '@slr/contract'
import { pushSettings } from '@/config/push'
import { vapidKeys } from '@/gateways/push/webPush'
import { sendPage } from '@/pages/layout'
import { unsubscribePage } from '@/pages/unsubscribePage'
import { presentNotification } from '@/presenters/notification'
import { presentUser } from '@/presenters/user'
import { countInbox } from '@/services/deal/listInbox'
import * as devices from '@/services/notification/devices'
import * as history from '@/services/notification/history'
import { readerOf } from '@/services/notification/messages'
import { tellPerson } from '@/services/notification/tellPerson'
import * as choices from '@/services/notification/settings'
import { findUnsubscriber } from '@/services/notification/unsubscribe'
import { readUser } from '@/services/user/directory'
import { mapPage } from '@/utils/paging'
import type { Handler } from './handler'

type Api = typeof notificationApi

export const list: Handler<Api['list']> = async ({ user, query }) =>
  mapPage(await history.listNotifications(user, query), (news) => presentNotification(news, user.language))

export const unread: Handler<Api['unread']> = ({ user }) => history.readUnread(user._id)

export const markRead: Handler<Api['markRead']> = ({ tx, user, body }) => history.markRead(tx, user._id, body)

export const pending: Handler<Api['pending']> = async ({ user, sessionId }) =>
  ({ items: await history.pendingMessages(user, sessionId), badge: await countInbox(user._id) })

export const markShown: Handler<Api['markShown']> = ({ tx, user, sessionId, body }) => history.markShown(tx, user._id, sessionId, body.ids)

export const test: Handler<Api['test']> = ({ tx, user }) => tellPerson(tx, { userId: user._id, type: 'test', refId: user._id })

export const settings: Handler<Api['settings']> = async ({ user }) => readerOf(await readUser(user._id)).settings

export const changeSettings: Handler<Api['changeSettings']> = ({ tx, user, body }) => choices.changeSettings(tx, user._id, body)

export const reach: Handler<Api['reach']> = ({ user, sessionId }) => devices.readReach(user, sessionId)

export const mute: Handler<Api['mute']> = ({ tx, user, params, body }) => choices.setMuted(tx, user._id, params.refId, body.muted)

export const webPushKey: Handler<Api['webPushKey']> = async () => ({
  publicKey: pushSettings.WEB_PUSH === 'on' ? (await vapidKeys()).publicKey : null,
})

export const addPushToken: Handler<Api['addPushToken']> = async ({ tx, user, sessionId, body }) =>
  presentUser(await devices.registerDevice(tx, user._id, sessionId, body))

export const askToUnsubscribe: Handler<typeof unsubscribeApi.ask> = async ({ params, language, res }) => {
  const user = await findUnsubscriber(params.token)
  sendPage(res, unsubscribePage(user ? 'ask' : 'unknown', user?.language ?? language))
}

export const unsubscribe: Handler<typeof unsubscribeApi.confirm> = async ({ tx, params, language, res }) => {
  const user = await findUnsubscriber(params.token)
  if (user) {
    await choices.changeSettings(tx, user._id, { email: false })
  }
  tx.afterCommit(() => sendPage(res, unsubscribePage(user ? 'done' : 'unknown', user?.language ?? language)))
}
