import { newsRules } from '@slr/rules'
import { Event } from '@/models/Event'
import { Notification } from '@/models/Notification'
import { presentEvent } from '@/presenters/deal'
import { messagesFor } from '@/services/notification/messages'
import { recallUser } from '@/services/user/directory'
import { onInsert } from '@/realtime/changes'
import { connectionsOf, sendFrame } from '@/realtime/connections'

onInsert(Event, (event) => {
  for (const userId of event.parties) {
    sendFrame(userId, { type: 'event', event: presentEvent(event) })
    sendFrame(userId, { type: 'inbox', refId: event.refId })
  }
})

onInsert(Notification, async (row) => {
  // The screen must follow even where quiet hours or a setting keep the news itself back.
  if (newsRules[row.type].kind === 'badge') {
    sendFrame(row.userId, { type: 'account' })
  }
  const user = connectionsOf(row.userId).length > 0 ? await recallUser(row.userId) : undefined
  if (user) {
    const [composed] = await messagesFor(user, [row])
    for (const connection of connectionsOf(row.userId)) {
      const scheduledThere = row.shownOn?.some((sessionId) => sessionId === connection.identity?.sessionId)
      connection.send({ type: 'notification', message: scheduledThere ? undefined : composed?.message })
    }
  }
})
