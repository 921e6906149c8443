import { focusManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { clearAddress, initialLink, watchLinks } from '@/platform/links'
import { authService } from '@/services/authService'
import { forgetAttempts } from '@/services/idempotency'
import { settleDeletion } from './accountDeletion'
import { forgetLanguage, shareLanguage } from './accountLanguage'
import { useQuestion } from './confirm'
import { followConnection } from './connection'
import { loadLanguage } from './language'
import { loadWaitingLink, openLink } from './links'
import { loadMailedCode, stopAwaitingCode } from './mailedCode'
import { onSignIn, onSignOut, refreshUser, restoreSession, useSession } from './session'

const catchUp = async () => {
  if (useSession.getState().user) {
    await refreshUser()
    await shareLanguage()
  }
  // Offline, this is tried again when the line comes back.
  await settleDeletion().catch(() => {})
  await authService.endLeftSessions()
}

const followDevice = () => {
  followConnection(catchUp)
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active')
    if (state === 'active') {
      // A keychain that was locked at launch gives up its session now.
      void (useSession.getState().user ? catchUp() : restoreSession().then(catchUp, () => {}))
    }
  })
  watchLinks(openLink)
}

onSignIn(shareLanguage)
onSignIn(() => stopAwaitingCode(''))

onSignOut(({ id }) => forgetLanguage(id))
onSignOut(forgetAttempts)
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
  // The language comes before the account, which would take its arrival for a change.
  const account = Promise.allSettled([loadLanguage(), loadMailedCode()]).then(restoreSession)
  const [link] = await Promise.all([initialLink(), Promise.allSettled([account, loadWaitingLink()])])
  if (link) {
    openLink(link)
  }
  void catchUp()
}
