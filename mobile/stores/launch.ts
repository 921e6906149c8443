import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { clearAddress, initialLink, watchLinks } from '@/platform/links'
import { watchConnection } from '@/platform/network'
import { authService } from '@/services/authService'
import { userService } from '@/services/userService'
import { settleDeletion } from './accountDeletion'
import { useQuestion } from './confirm'
import { loadLanguage, useLanguage } from './language'
import { loadWaitingLink, openLink } from './links'
import { useNetwork } from './network'
import { onSignIn, onSignOut, refreshUser, restoreSession, setUser, useSession } from './session'

/** Mail and notifications are written in the language that the app was last used in. */
const shareLanguage = () => {
  const { user } = useSession.getState()
  const { language } = useLanguage.getState()
  if (user?.username && user.language !== language) {
    userService.update({ language }).then(setUser, () => {})
  }
}

const catchUp = async () => {
  if (useSession.getState().user) {
    await refreshUser()
    shareLanguage()
  }
  // Offline, this is tried again when the line comes back.
  await settleDeletion().catch(() => {})
  await authService.endLeftSessions()
}

const followDevice = () => {
  // NetInfo alone decides, in place of the library's own browser events.
  onlineManager.setEventListener((setOnline) => useNetwork.subscribe(({ online }) => setOnline(online)))
  watchConnection((found) => {
    const { online, serviceDown } = useNetwork.getState()
    if (found.online !== online || (found.serviceDown ?? serviceDown) !== serviceDown) {
      useNetwork.setState(found)
    }
    if (found.online && !online) {
      void catchUp()
    }
  })
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active')
    if (state === 'active') {
      void catchUp()
    }
  })
  useLanguage.subscribe(shareLanguage)
  watchLinks(openLink)
}

onSignIn(shareLanguage)

onSignOut(() => {
  useQuestion.getState().open?.answer(false)
  clearAddress()
})

let following = false

/** Readies all that the first screen needs, from the device alone. A part that fails leaves the app usable, signed out at worst. */
export const launch = async () => {
  if (!following) {
    following = true
    followDevice()
  }
  const [link] = await Promise.all([initialLink(), Promise.allSettled([loadLanguage(), loadWaitingLink(), restoreSession()])])
  if (link) {
    openLink(link)
  }
  void catchUp()
}
