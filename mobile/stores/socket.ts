import { AppState, Platform } from 'react-native'
import { realtime } from '@/services/realtime'
import { useNetwork } from './network'
import { onSignIn, onSignOut, useSession } from './session'

/** A phone gives up its socket in the background. A hidden tab keeps its own, to show what arrives. */
const update = () => realtime.keepOpen(
  !!useSession.getState().user && useNetwork.getState().online && (Platform.OS === 'web' || AppState.currentState !== 'background'),
)

/** Keeps the socket open while someone is signed in, online and looking. */
export const startSocket = () => {
  useNetwork.subscribe(update)
  AppState.addEventListener('change', update)
  onSignIn(update)
  onSignOut(update)
}
