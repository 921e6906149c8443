import NetInfo from '@react-native-community/netinfo'
import { serverUrl } from './server'

export interface Connection {
  online: boolean
  serviceDown?: boolean
}

/** Reports whether our own server can be reached. No other host is ever polled. */
export const watchConnection = (listener: (state: Connection) => void) => {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityMethod: 'GET',
    // Of NetInfo's reports, only this one can say "online".
    // Android's states carry the system's own verdict on the internet, whatever is set below.
    reachabilityTest: async ({ status }) => {
      listener({ online: status === 200, serviceDown: status >= 500 })
      return status === 200
    },
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  })
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) {
      listener({ online: false, serviceDown: false })
    } else if (isInternetReachable === false) {
      listener({ online: false })
    }
  })
}

export const recheckConnection = () => void NetInfo.refresh()
