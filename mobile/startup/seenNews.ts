// Looking at a screen marks the news that leads to it as read.
import debounce from 'lodash.debounce'
import { AppState } from 'react-native'
import { navigationRef } from '@/navigation/navigate'
import { newsInFront } from '@/navigation/newsScreens'
import { realtime } from '@/services/realtime'
import { markSeen } from '@/stores/notifications/news'
import { onSignOut } from '@/stores/session'
import { toast } from '@/stores/toasts'

const GLANCE_MS = 300

let lastSeen: string | undefined

const look = debounce(() => {
  const news = AppState.currentState === 'background' ? undefined : newsInFront()
  const seen = JSON.stringify(news)
  if (news && seen !== lastSeen) {
    // What fails here stays unread, and is tried again when the line comes up.
    markSeen(news).catch(() => {})
  }
  lastSeen = seen
}, GLANCE_MS)

const lookAgain = () => {
  lastSeen = undefined
  look()
}

const lookAgainAt = (refId: string) => refId === newsInFront()?.refId && lookAgain()

navigationRef.addListener('state', look)
navigationRef.addListener('state', toast.hideIfSpent)
AppState.addEventListener('change', look)
onSignOut(look.cancel)
// A tap opens its screen before the line is up, while the unread count is still the old one.
realtime.onReady(lookAgain)
// News that a mute or quiet hours keep back is seen all the same.
realtime.on('inbox', ({ refId }) => lookAgainAt(refId))
realtime.on('message', ({ message }) => lookAgainAt(message.threadId))
