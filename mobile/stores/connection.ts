import { onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { watchConnection, type Connection } from '@/platform/network'
import { onAnswer, send } from '@/services/http'
import { useNetwork } from './network'

const PROBE_EVERY_MS = 5000

let offlineSince = 0
let nextProbe: ReturnType<typeof setTimeout> | undefined

/** NetInfo stops looking once it believes that there is no line, and can miss its return. So the app asks for itself. */
const probe = async () => {
  clearTimeout(nextProbe)
  if (useNetwork.getState().online || AppState.currentState === 'background') {
    return
  }
  await send({ url: '/health', timeout: PROBE_EVERY_MS, 'axios-retry': { retries: 0 } }).catch(() => {})
  probeSoon()
}

const probeSoon = () => {
  clearTimeout(nextProbe)
  nextProbe = useNetwork.getState().online ? undefined : setTimeout(probe, PROBE_EVERY_MS)
}

/** Keeps `useNetwork` true to whether our server answers, and tells of each return. */
export const followConnection = (onReturn: () => void) => {
  const report = (found: Connection) => {
    const { online, serviceDown } = useNetwork.getState()
    if (found.online !== online || (found.serviceDown ?? serviceDown) !== serviceDown) {
      useNetwork.setState(found)
      probeSoon()
    }
    if (online && !found.online) {
      offlineSince = Date.now()
    } else if (found.online && !online) {
      onReturn()
    }
  }

  // This decides, in place of the library's own browser events.
  onlineManager.setEventListener((setOnline) => useNetwork.subscribe(({ online }) => setOnline(online)))
  watchConnection(report)
  // An answer that was already on its way when the line fell says nothing of the line now.
  onAnswer((sentAt) => sentAt >= offlineSince && report({ online: true, serviceDown: false }))
  AppState.addEventListener('change', probe)
}
