import NetInfo from '@react-native-community/netinfo'
import { serverUrl } from './server'

/** Reports whether our own server can be reached. No other host is ever polled. */
export const watchConnection = (listener: (online: boolean) => void) => {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl()}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  })
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means that a check is under way: the last answer stands until it ends.
    const online = isConnected === false ? false : isInternetReachable
    if (typeof online === 'boolean') {
      listener(online)
    }
  })
}

export const recheckConnection = () => void NetInfo.refresh()
